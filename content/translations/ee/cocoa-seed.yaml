title:
  fr: Choisir les semences
  text: Nukuwo tiatia
  status: draft
s1:
  fr: Dans certains champs, un arbre donne beaucoup et son voisin presque rien.
  text: Le agble aɖewo me la, ati ɖeka tsena ŋutɔ, ke esi le exa la metsea naneke boo o.
  status: draft
s2:
  fr: Pourtant, les deux demandent le même travail.
  text: Evɔ dɔ ɖeka ma ke wo ame evea biana.
  status: draft
s3:
  fr: Souvent, tout vient de la semence, prise n'importe où.
  text: Zi geɖe la, nuku si woxɔ le afi sia afi ko gbɔe wòtsona.
  status: draft
s4:
  fr: Un hybride est un cacaoyer né de deux parents bien choisis par les chercheurs.
  text: Hybride enye kokoti si wodzi tso ati eve siwo numekulawo tia nyuie la me.
  status: draft
s5:
  fr: Là où vous récoltez deux sacs, des hybrides bien entretenus peuvent en donner trois.
  text: Le afi si nèkpɔa kotoku eve le la, hybride siwo wolé be na nyuie ate ŋu ana etɔ̃.
  status: draft
s6:
  fr: Certains supportent mieux le swollen shoot, la maladie qui gonfle les rameaux.
  text: Ɖewo nɔa te ɖe swollen shoot, dɔléle si nana alɔdze suewo tena la nu nyuie wu.
  status: draft
s7:
  fr: Mais ils peuvent quand même l'attraper.
  text: Gake dɔlélea ate ŋu alé woawo hã.
  status: draft
s8:
  fr: La cabosse, c'est le fruit du cacaoyer, et les fèves sont ses graines.
  text: Kokotsetse enye nu si kokoti tsena, eye kokokuwo nye ku siwo le eme.
  status: draft
s9:
  fr: Commandez vos cabosses hybrides auprès du conseiller agricole.
  text: Bia wò hybride kokotsetsewo le agbledede ŋuti aɖaŋuɖola gbɔ.
  status: draft
s10:
  fr: Faites-le dès le mois d'août, pour semer en novembre ou décembre.
  text: Wɔe tso deasiamime (août) me, be nàƒã wo le adeɛmekpɔxe (novembre) alo dzome (décembre) me.
  status: draft
s11:
  fr: Ne prenez jamais de plants dans un champ malade.
  text: Mègaxɔ ativiwo tso agble si me dɔléle le me gbeɖe o.
  status: draft
s12:
  fr: Pour un hectare, demandez environ 50 cabosses et préparez 1 500 sachets.
  text: Na hectare ɖeka la, bia kokotsetse abe 50 ene, eye nàdzra kotokuvi 1 500 ɖo.
  status: draft
s13:
  fr: Un quart d'hectare, c'est un carré de 50 grands pas de côté.
  text: Hectare ƒe kuata enye teƒe dzogoe ene si ƒe axa ɖe sia ɖe nye afɔɖeɖe gã 50.
  status: draft
s14:
  fr: Pour ce petit champ, comptez 13 cabosses et 375 sachets.
  text: Na agble sue sia la, àhiã kokotsetse 13 kple kotokuvi 375.
  status: draft
s15:
  fr: Remplissez vos sachets de terre avant d'aller chercher les cabosses.
  text: Tsɔ anyi yɔ wò kotokuviwo hafi nàyi aɖaxɔ kokotsetseawo.
  status: draft
s16:
  fr: Semez dans les deux jours après la cueillette.
  text: Ƒã wo le ŋkeke eve me le wo gbegbe megbe.
  status: draft
s33:
  fr: Ne gardez jamais une cabosse de semence plus d'une semaine.
  text: Mègadzra kokotsetse si nàƒã la ɖo wòawu kɔsiɖa ɖeka gbeɖe o.
  status: draft
s17:
  fr: Dès qu'une cabosse est ouverte, semez ses fèves.
  text: Ne ègbã kokotsetse ko la, ƒã eƒe kuwo.
  status: draft
s18:
  fr: "Ne les séchez pas : une fève séchée ne germe plus."
  text: "Mègasia wo o: kokoku si ƒu la megamiena o."
  status: draft
s19:
  fr: Ouvrez la cabosse avec un bâton, sans blesser les fèves.
  text: Tsɔ ati gbã kokotsetsea, eye mègade abi kuawo ŋu o.
  status: draft
s20:
  fr: "Prenez les fèves bien pleines : celles du milieu sont les meilleures."
  text: "Tsɔ ku siwo me yɔ nyuie: esiwo le titina lae nyo wu."
  status: draft
s21:
  fr: Écartez les fèves plates, coupées ou déjà germées.
  text: Ɖe ku gbadzɛwo, esiwo lã alo esiwo mie xoxo la ɖa.
  status: draft
s22:
  fr: L'erreur courante, c'est de semer les belles cabosses du voisin, ou les vôtres.
  text: Vodada si bɔ enye be nàƒã aƒelika ƒe kokotsetse nyuiwo, alo wò ŋutɔ tɔwòwo.
  status: draft
s23:
  fr: Même cueillies sur un bel hybride, elles donnent des arbres inégaux.
  text: Ne wogbe wo le hybride nyui dzi gɔ̃ hã la, ati siwo wonana la mesɔna o.
  status: draft
s24:
  fr: Méfiez-vous aussi des plants vendus au bord de la route.
  text: Kpɔ nyuie le ativi siwo wodzrana le mɔ to hã ŋu.
  status: draft
s25:
  fr: Vous ne savez pas d'où ils viennent.
  text: Mènya afi si wotso o.
  status: draft
s26:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s27:
  fr: Commandez des cabosses hybrides auprès du conseiller.
  text: Bia hybride kokotsetsewo le aɖaŋuɖola la gbɔ.
  status: draft
s28:
  fr: Semez-les fraîches, dans les deux jours.
  text: Ƒã wo esime wogale mumu, le ŋkeke eve me.
  status: draft
s29:
  fr: Gardez seulement les fèves pleines et entières.
  text: Tsɔ ku blibo siwo me yɔ la ko.
  status: draft
s30:
  fr: Cette semaine, mesurez votre terrain en grands pas.
  text: Le kɔsiɖa sia me la, tsɔ afɔɖeɖe gãwo dzidze wò anyigba.
  status: draft
s31:
  fr: Calculez le nombre de cabosses qu'il vous faut.
  text: Bu akɔnta le kokotsetse agbɔsɔsɔ si nèhiã ŋu.
  status: draft
s32:
  fr: Demandez ensuite au conseiller leur prix et leur date d'arrivée.
  text: Emegbe bia woƒe asi kple ŋkeke si dzi woava la aɖaŋuɖola la.
  status: draft
q1.prompt:
  fr: Vous préparez une nouvelle cacaoyère. Où prenez-vous la semence ?
  text: Èle dzadzram ɖo ɖe kokogble yeye ŋu. Afi ka nàxɔ nukua le?
  status: draft
q1.a:
  fr: Auprès du conseiller.
  text: Le aɖaŋuɖola la gbɔ.
  status: draft
q1.b:
  fr: Chez un voisin.
  text: Le aƒelika aɖe gbɔ.
  status: draft
q1.c:
  fr: Sur mon plus bel arbre.
  text: Le nye ati nyuitɔ dzi.
  status: draft
q1.explanation:
  fr: Le conseiller fournit des hybrides nés de parents bien choisis.
  text: Aɖaŋuɖola la naa hybride siwo wodzi tso ati siwo wotia nyuie me.
  status: draft
q2.prompt:
  fr: Vous ouvrez vos cabosses. Quelles fèves semez-vous ?
  text: Ègbã wò kokotsetsewo. Ku kawoe nàƒã?
  status: draft
q2.a:
  fr: Ces fèves.
  text: Ku siawo.
  status: draft
q2.b:
  fr: Ces fèves.
  text: Ku siawo.
  status: draft
q2.c:
  fr: Ces fèves.
  text: Ku siawo.
  status: draft
q2.explanation:
  fr: Semez les fèves pleines. Écartez les plates et celles déjà germées.
  text: Ƒã ku siwo me yɔ. Ɖe gbadzɛawo kple esiwo mie xoxo la ɖa.
  status: draft
q3.prompt:
  fr: Vous voulez planter un quart d'hectare. Combien de cabosses commandez-vous ?
  text: Èdi be yeado koko ɖe hectare ƒe kuata dzi. Kokotsetse nenie nàbia?
  status: draft
q3.a:
  fr: Environ 5.
  text: Abe 5 ene.
  status: draft
q3.b:
  fr: Environ 13.
  text: Abe 13 ene.
  status: draft
q3.c:
  fr: Environ 50.
  text: Abe 50 ene.
  status: draft
q3.explanation:
  fr: Avec 13 cabosses, vous semez environ 375 sachets.
  text: Kokotsetse 13 asu na kotokuvi abe 375 ene.
  status: draft
q4.prompt:
  fr: Vos cabosses ont été cueillies ce matin. Quand semez-vous ?
  text: Wogbe wò kokotsetsewo ŋdi sia. Ɣekaɣi nàƒã wo?
  status: draft
q4.a:
  fr: D'ici deux jours.
  text: Le ŋkeke eve me.
  status: draft
q4.b:
  fr: Dans deux semaines.
  text: Le kɔsiɖa eve megbe.
  status: draft
q4.c:
  fr: Au retour des pluies.
  text: Ne tsi gadze dzadza.
  status: draft
q4.explanation:
  fr: Plus la fève est fraîche, mieux elle germe.
  text: Zi ale si kua le mumu la, zi nenemae wòmiena nyuie.
  status: draft
q5.prompt:
  fr: Vos cabosses arrivent la semaine prochaine. Que préparez-vous ?
  text: Wò kokotsetsewo ava le kɔsiɖa si gbɔna me. Nu ka nàdzra ɖo?
  status: draft
q5.a:
  fr: Une natte de séchage.
  text: Aba si dzi masia wo ɖo.
  status: draft
q5.b:
  fr: Une place au grenier.
  text: Teƒe aɖe le ava me.
  status: draft
q5.c:
  fr: Des sachets remplis de terre.
  text: Kotokuvi siwo me anyi yɔ.
  status: draft
q5.explanation:
  fr: Avec des sachets prêts, vous semez sans attendre.
  text: Ne kotokuviawo sɔ gbe la, àƒã wo enumake.
  status: draft
q6.prompt:
  fr: Un inconnu vend des plants au bord de la route. Que faites-vous ?
  text: Ame aɖe si mènya o le ativiwo dzram le mɔ to. Nu ka nàwɔ?
  status: draft
q6.a:
  fr: J'achète les plus grands.
  text: Maƒle gãtɔwo.
  status: draft
q6.b:
  fr: Je les refuse.
  text: Nyemaxɔ wo o.
  status: draft
q6.c:
  fr: J'en prends quelques-uns.
  text: Maxɔ ʋɛ aɖewo.
  status: draft
q6.explanation:
  fr: Un plant d'origine inconnue peut être malade ou produire peu.
  text: Ativi si ƒe dzɔtsoƒe womenya o la ate ŋu anɔ dɔ lém alo atse sue ko.
  status: draft
q7.prompt:
  fr: Où sont les meilleures fèves à semer ?
  text: Afi ka ku nyuitɔ siwo woaƒã la nɔna?
  status: draft
q7.a:
  fr: Près de la queue.
  text: Le eƒe ka gbɔ.
  status: draft
q7.b:
  fr: Dans la pointe.
  text: Le eƒe nugbɔ.
  status: draft
q7.c:
  fr: Au milieu de la cabosse.
  text: Le kokotsetsea ƒe titina.
  status: draft
q7.explanation:
  fr: Les fèves du milieu sont les mieux remplies.
  text: Ku siwo le titina la mee yɔna wu.
  status: draft
q8.prompt:
  fr: Votre voisin sème les fèves de son bel hybride. Qu'obtiendra-t-il ?
  text: Wò aƒelika le eƒe hybride nyui ƒe kuwo ƒãm. Nu ka wòakpɔ?
  status: draft
q8.a:
  fr: Des arbres tous aussi beaux.
  text: Ati siwo katã nyo nenema ke.
  status: draft
q8.b:
  fr: Des arbres inégaux.
  text: Ati siwo mesɔ o.
  status: draft
q8.c:
  fr: Des arbres encore meilleurs.
  text: Ati siwo ganyo wu.
  status: draft
q8.explanation:
  fr: Les fèves d'un hybride donnent des arbres qui ne lui ressemblent pas.
  text: Hybride ƒe kuwo naa ati siwo meɖinɛ o.
  status: draft
q9.prompt:
  fr: Que peut-on attendre des hybrides ?
  text: Nu ka woate ŋu akpɔ mɔ na tso hybride-wo gbɔ?
  status: draft
q9.a:
  fr: Des arbres toujours sains.
  text: Ati siwo meléa dɔ gbeɖe o.
  status: draft
q9.b:
  fr: Un champ qui pousse tout seul.
  text: Agble si tsina le eɖokui si.
  status: draft
q9.c:
  fr: Plus de cacao, avec de l'entretien.
  text: Koko geɖe wu, ne wolé be na wo.
  status: draft
q9.explanation:
  fr: Les hybrides produisent plus, mais demandent des soins.
  text: Hybride-wo tsena wu, gake wohiã beléle.
  status: draft
q10.prompt:
  fr: Vous venez d'ouvrir une cabosse de semence. Que faites-vous des bonnes fèves ?
  text: Ègbã kokotsetse si nàƒã la fifi laa. Nu ka nàwɔ ku nyuiawo?
  status: draft
q10.a:
  fr: Je les fais sécher.
  text: Masia wo woaƒu.
  status: draft
q10.b:
  fr: Je les sème aussitôt.
  text: Maƒã wo enumake.
  status: draft
q10.c:
  fr: Je les garde une semaine.
  text: Madzra wo ɖo kɔsiɖa ɖeka.
  status: draft
q10.explanation:
  fr: Une fève qui sèche ne germe plus.
  text: Kokoku si ƒu la megamiena o.
  status: draft
alt.uneven:
  fr: Une rangée de cacaoyers inégaux presque sans cabosses, au-dessus d'une rangée de cacaoyers de même taille aux troncs chargés de cabosses.
  text: Kokoti siwo mesɔ o eye wometse boo o le fli me, le kokoti siwo sɔ eye tsetsewo xɔ wo ŋu ƒe fli tame.
  status: draft
alt.sacks:
  fr: Un cacaoyer peu chargé près de deux sacs, à côté d'un cacaoyer très chargé près de trois sacs.
  text: Kokoti si tse vie le kotoku eve gbɔ, eye kokoti si tse fũu le kotoku etɔ̃ gbɔ.
  status: draft
alt.advisor:
  fr: Une conseillère remet à un planteur un panier de cabosses jaunes portant chacune une étiquette.
  text: Nyɔnu aɖaŋuɖola aɖe tsɔ kusi si me kokotsetse aŋgbaɖiɖiwo le na agbledela aɖe, eye nuŋutigbalẽ le ɖe sia ɖe ŋu.
  status: draft
alt.count:
  fr: Un champ carré entier avec une cabosse marquée 50, à côté du même champ dont un seul quart est coloré, avec une cabosse marquée 13.
  text: Agble blibo dzogoe ene kple kokotsetse si ŋu woŋlɔ 50 ɖo, le agble ma ke si ƒe kuata ko ŋu amadede le kple kokotsetse si ŋu woŋlɔ 13 ɖo xa.
  status: draft
alt.fresh:
  fr: Une cabosse, deux soleils et une main qui sème en sachet se suivent avec une coche, au-dessus de fèves séchant sur une natte, marquées d'une croix.
  text: Kokotsetse, ɣe eve kple asi si le ku ƒãm ɖe kotokuvi me kplɔ wo nɔewo ɖo kple dzesi nyui; le wo te la, atitsoga le ku siwo wosia ɖe aba dzi ŋu.
  status: draft
alt.open-pod:
  fr: Une cabosse ouverte en long montre ses grosses fèves blanches du milieu cochées, près d'une fève plate, d'une coupée et d'une germée, marquées d'une croix.
  text: Kokotsetse si me woma fia eƒe ku ɣi gã siwo le titina kple dzesi nyui, eye atitsoga le ku gbadzɛ, ku si lã kple ku si mie ŋu.
  status: draft
alt.beans-plump:
  fr: Trois fèves fraîches, bombées et entières, dans une paume.
  text: Kokoku mumu blibo etɔ̃ siwo me yɔ le asiƒome.
  status: draft
alt.beans-flat:
  fr: Trois fèves fraîches, minces et plates, dans une paume.
  text: Kokoku mumu etɔ̃ siwo le lɛe eye wole gbadzɛ le asiƒome.
  status: draft
alt.beans-sprouted:
  fr: Trois fèves fraîches d'où sort une longue racine blanche, dans une paume.
  text: Kokoku mumu etɔ̃ siwo me ke ɣi didi do tso le asiƒome.
  status: draft
alt.own-seed:
  fr: Une flèche marquée d'une croix part de la cabosse d'un beau cacaoyer très chargé et mène à trois cacaoyers inégaux, presque sans cabosses.
  text: Aŋutrɔ si ŋu atitsoga le tso kokoti nyui si tse fũu ƒe tsetse gbɔ yi kokoti etɔ̃ siwo mesɔ o eye wometse boo o gbɔ.
  status: draft
