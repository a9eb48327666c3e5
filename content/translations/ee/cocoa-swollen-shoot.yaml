title:
  fr: Swollen shoot, gui et vieux champs
  text: Swollen shoot, gui kple agble xoxowo
  status: draft
s1:
  fr: Le swollen shoot est une maladie qui fait souvent gonfler les rameaux, les petites branches.
  text: Swollen shoot enye dɔléle si nana alɔdze suewo tena zi geɖe.
  status: draft
s2:
  fr: Les cabosses deviennent petites et rondes, et les feuilles tombent.
  text: Kokotsetsewo va nɔa sue henɔa nogo, eye aŋgbawo gena.
  status: draft
s3:
  fr: Sur les jeunes feuilles, du rouge suit les nervures, les lignes de la feuille.
  text: Le aŋgba fɛ̃wo ŋu la, amadede dzĩ zɔna ɖe fli siwo le aŋgbaa me la nu.
  status: draft
s4:
  fr: Mais une jeune feuille rouge partout est normale.
  text: Gake ne aŋgba fɛ̃ biã keŋ la, menye dɔlélee o.
  status: draft
s5:
  fr: En deux ans, la maladie peut vous prendre un sac sur deux.
  text: Le ƒe eve me la, dɔlélea ate ŋu axɔ kotoku ɖeka le eve me le asiwò.
  status: draft
s6:
  fr: Beaucoup d'arbres meurent ensuite.
  text: Ati geɖe kuna emegbe.
  status: draft
s7:
  fr: De petits insectes blancs, les cochenilles, portent la maladie d'arbre en arbre.
  text: Nudzodzoe ɣi sue siwo woyɔna be cochenille la tsɔa dɔlélea tso ati dzi yia ati dzi.
  status: draft
s8:
  fr: Un arbre voisin peut être atteint sans le montrer.
  text: Dɔlélea ate ŋu anɔ ati si le exa ŋu, evɔ madze o.
  status: draft
s9:
  fr: Si un arbre vous inquiète, attachez-y un ruban, sans l'abattre.
  text: Ne ètsi dzi ɖe ati aɖe ŋu la, bla avɔ kakɛ ɖe eŋu, ke mègalãe ƒu anyi o.
  status: draft
s10:
  fr: Prévenez le conseiller et vos voisins.
  text: Na aɖaŋuɖola la kple wò aƒelikawo nanya.
  status: draft
s11:
  fr: N'emportez ailleurs ni rameau ni plant de cet endroit.
  text: Mègatsɔ alɔdze alo ativi aɖeke tso afi sia ayi teƒe bubu o.
  status: draft
s12:
  fr: Seul le conseiller confirme la maladie et marque les arbres à arracher.
  text: Aɖaŋuɖola la koe ɖoa kpe dɔlélea dzi, eye wòdea dzesi ati siwo woaho.
  status: draft
s13:
  fr: Après l'arrachage, empêchez les souches de repousser.
  text: Ne woho wo vɔ la, mègaɖe mɔ takpoawo nadze ake o.
  status: draft
s14:
  fr: Pour replanter, demandez des hybrides qui supportent mieux la maladie.
  text: Be nàdo bubuwo la, bia hybride siwo nɔa te ɖe dɔlélea nu nyuie wu.
  status: draft
s15:
  fr: Laissez au moins 10 m, dix grands pas, entre eux et les anciens cacaoyers.
  text: Gblẽ mita 10 teti, afɔɖeɖe gã ewo, ɖe woawo kple kokoti xoxoawo dome.
  status: draft
s16:
  fr: "Dans cette bande, plantez des orangers ou des palmiers à huile : ils font barrière."
  text: "Do aŋutitiwo alo detiwo ɖe teƒe sia: woxea mɔ na dɔlélea."
  status: draft
s17:
  fr: "Le gui est un autre ennemi : une plante, souvent à fleurs rouges."
  text: "Gui nye futɔ bubu: enye gbe aɖe si ƒoa se dzĩ zi geɖe."
  status: draft
s18:
  fr: Il s'accroche à une branche et boit sa sève.
  text: Eléna ɖe alɔdze ŋu, eye wònoa eme tsi.
  status: draft
s19:
  fr: Si vous arrachez seulement ses feuilles, il repousse.
  text: Ne eƒe aŋgbawo ko nèɖe la, egatona.
  status: draft
s20:
  fr: Depuis le sol, sans grimper, coupez la branche entre le gui et le tronc.
  text: Nɔ anyigba, mègalia ati o, eye nàlã alɔdzea le gui la kple atikpoa dome.
  status: draft
s21:
  fr: Coupez à 20 cm de son attache, soit une main ouverte.
  text: Lãe cm 20 tso afi si wòlé ɖo gbɔ, si nye asi keke ɖeka.
  status: draft
s22:
  fr: Un champ qui produit peu n'est pas toujours perdu.
  text: Menye ɣesiaɣie agble si tsea sue ko la gblẽna keŋ o.
  status: draft
s23:
  fr: Si les arbres sont sains et nombreux, désherbez, taillez et remplissez les vides.
  text: Ne atiawo le lãmesẽ me eye wosɔ gbɔ la, ŋlɔ gbe, ɖe wo ŋu, eye nàdo ati ɖe teƒe ƒuƒluawo.
  status: draft
s38:
  fr: Sur un vieux tronc sain, une pousse forte du pied peut devenir le nouveau tronc.
  text: Le atikpo xoxo si le lãmesẽ me ŋu la, alɔ yeye sesẽ si do le egɔme ate ŋu azu atikpo yeyea.
  status: draft
s39:
  fr: Le conseiller vous montre comment faire.
  text: Aɖaŋuɖola la afia ale si nàwɔe wò.
  status: draft
s24:
  fr: S'il reste peu d'arbres, vieux de trente ans ou plus, voyez le conseiller pour replanter.
  text: Ne ati ʋɛ aɖewo koe susɔ, eye woxɔ ƒe blaetɔ̃ alo wu nenema la, kpɔ aɖaŋuɖola la be nàdo yeyewo.
  status: draft
s25:
  fr: Si le champ est sain, replantez morceau par morceau, pour garder un revenu.
  text: Ne dɔléle mele agblea me o la, do yeyewo ɖe akpa ɖeka ɖeka, be nànɔ ga aɖe kpɔm.
  status: draft
s26:
  fr: L'erreur, c'est d'acheter un remède contre le swollen shoot.
  text: Vodadaa enye be woaƒle atike ɖe swollen shoot ŋu.
  status: draft
s27:
  fr: Aucun produit ne le guérit.
  text: Atike aɖeke medanɛ o.
  status: draft
s28:
  fr: "Couper le rameau gonflé ne suffit pas : tout l'arbre est malade."
  text: "Alɔdze si te la lalã mesu o: ati bliboae lé dɔ."
  status: draft
s29:
  fr: Ne gardez pas ses pousses, ne le greffez pas, et ne plantez pas dessous.
  text: Mègagblẽ eƒe alɔ yeyewo ɖi o, mègawɔ greffe ɖe eŋu o, eye mègado ati ɖe ete o.
  status: draft
s30:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s31:
  fr: Signalez vite le swollen shoot, car aucun produit ne le guérit.
  text: Ne èkpɔ swollen shoot la, gblɔe kaba, elabena atike aɖeke medanɛ o.
  status: draft
s32:
  fr: Coupez le gui avec sa branche.
  text: Lã gui la kple eƒe alɔdze.
  status: draft
s33:
  fr: Voyez le conseiller avant d'arracher un arbre.
  text: Kpɔ aɖaŋuɖola la hafi nàho ati.
  status: draft
s34:
  fr: Cette semaine, marquez les arbres qui vous inquiètent.
  text: Le kɔsiɖa sia me la, de dzesi ati siwo ŋu nètsi dzi ɖo.
  status: draft
s35:
  fr: Comptez aussi les cacaoyers vivants dans un carré de vingt grands pas de côté.
  text: Xlẽ kokoti gbagbe siwo le teƒe dzogoe ene si ƒe axa ɖe sia ɖe nye afɔɖeɖe gã blaeve hã.
  status: draft
s36:
  fr: Un champ complet en a environ cinquante.
  text: Le agble si de blibo me la, wonɔa abe blaatɔ̃ ene.
  status: draft
s37:
  fr: Donnez votre nombre au conseiller.
  text: Gblɔ wò xexlẽmea na aɖaŋuɖola la.
  status: draft
q1.prompt:
  fr: Vous regardez de jeunes feuilles. Laquelle fait penser au swollen shoot ?
  text: Èle aŋgba fɛ̃wo kpɔm. Kae ɖi swollen shoot?
  status: draft
q1.a:
  fr: Cette feuille.
  text: Aŋgba sia.
  status: draft
q1.b:
  fr: Cette feuille.
  text: Aŋgba sia.
  status: draft
q1.c:
  fr: Cette feuille.
  text: Aŋgba sia.
  status: draft
q1.explanation:
  fr: Le rouge qui suit les nervures doit vous alerter. Une jeune feuille rouge partout est normale.
  text: Ne amadede dzĩ zɔ ɖe aŋgbaa ƒe fliwo nu la, kpɔ nyuie. Ne aŋgba fɛ̃ biã keŋ la, menye dɔlélee o.
  status: draft
q2.prompt:
  fr: Un de vos cacaoyers a des rameaux gonflés. Que faites-vous ?
  text: Wò kokoti ɖeka ƒe alɔdze suewo te. Nu ka nàwɔ?
  status: draft
q2.a:
  fr: Je le marque et j'appelle le conseiller.
  text: Made dzesii, eye mayɔ aɖaŋuɖola la.
  status: draft
q2.b:
  fr: Je l'abats tout de suite.
  text: Malãe aƒu anyi enumake.
  status: draft
q2.c:
  fr: Je coupe seulement ces rameaux.
  text: Malã alɔdze mawo ko.
  status: draft
q2.explanation:
  fr: Seul le conseiller confirme la maladie et marque les arbres à arracher.
  text: Aɖaŋuɖola la koe ɖoa kpe dɔlélea dzi, eye wòdea dzesi ati siwo woaho.
  status: draft
q3.prompt:
  fr: Un vendeur promet de guérir le swollen shoot avec son produit. Que faites-vous ?
  text: Nudzrala aɖe do ŋugbe be yeƒe atike ada swollen shoot. Nu ka nàwɔ?
  status: draft
q3.a:
  fr: Je garde mon argent.
  text: Malé nye ga ɖe asi.
  status: draft
q3.b:
  fr: J'essaie sur un seul arbre.
  text: Matee kpɔ le ati ɖeka ko ŋu.
  status: draft
q3.c:
  fr: J'en achète pour tout le champ.
  text: Maƒlee na agble bliboa.
  status: draft
q3.explanation:
  fr: Aucun produit ne guérit cette maladie.
  text: Atike aɖeke medaa dɔléle sia o.
  status: draft
q4.prompt:
  fr: Qui porte le swollen shoot d'un arbre à l'autre ?
  text: Nu kae tsɔa swollen shoot tso ati ɖeka dzi yia bubu dzi?
  status: draft
q4.a:
  fr: Les oiseaux.
  text: Xewo.
  status: draft
q4.b:
  fr: Les cochenilles.
  text: Cochenille-wo.
  status: draft
q4.c:
  fr: Les gouttes de pluie.
  text: Tsi si dzana.
  status: draft
q4.explanation:
  fr: Ces petits insectes blancs passent d'un arbre malade à ses voisins.
  text: Nudzodzoe ɣi sue siawo tsoa ati si lé dɔ dzi yia esiwo le exa dzi.
  status: draft
q5.prompt:
  fr: Vous replantez après la maladie. Que mettez-vous entre anciens et nouveaux cacaoyers ?
  text: Èle ati yeyewo dom le dɔlélea megbe. Nu ka nàdo ɖe kokoti xoxoawo kple yeyeawo dome?
  status: draft
q5.a:
  fr: Des colatiers.
  text: Colatier-wo.
  status: draft
q5.b:
  fr: D'autres cacaoyers.
  text: Kokoti bubuwo.
  status: draft
q5.c:
  fr: Des orangers.
  text: Aŋutitiwo.
  status: draft
q5.explanation:
  fr: Les orangers et les palmiers à huile font barrière à la maladie.
  text: Aŋutitiwo kple detiwo xea mɔ na dɔlélea.
  status: draft
q6.prompt:
  fr: Du gui pousse sur une branche. Où coupez-vous ?
  text: Gui mie ɖe alɔdze aɖe ŋu. Afi ka nàlãe le?
  status: draft
q6.a:
  fr: Au bout de la branche.
  text: Le alɔdzea ƒe nugbɔ.
  status: draft
q6.b:
  fr: Au ras des feuilles du gui.
  text: Le gui la ƒe aŋgbawo gbɔ pɛpɛpɛ.
  status: draft
q6.c:
  fr: Entre le gui et le tronc.
  text: Le gui la kple atikpoa dome.
  status: draft
q6.explanation:
  fr: Le gui repousse tant que son attache reste sur l'arbre.
  text: Zi ale si afi si gui la lé ɖo gale atia ŋu la, egatona.
  status: draft
q7.prompt:
  fr: Vos arbres de quinze ans sont sains et nombreux, mais produisent peu. Que faites-vous ?
  text: Wò ati siwo xɔ ƒe wuiatɔ̃ le lãmesẽ me eye wosɔ gbɔ, gake wotsea sue ko. Nu ka nàwɔ?
  status: draft
q7.a:
  fr: Je replante tout.
  text: Mado yeyewo ɖe wo katã teƒe.
  status: draft
q7.b:
  fr: Je reprends l'entretien.
  text: Magbugbɔ adze beléle na wo gɔme.
  status: draft
q7.c:
  fr: J'ouvre un autre champ ailleurs.
  text: Made agble bubu ɖe teƒe bubu.
  status: draft
q7.explanation:
  fr: Désherber, tailler et remplir les vides peut relancer ce champ.
  text: Gbeŋɔŋlɔ, atiwo ŋu ɖeɖe kple ati dodo ɖe teƒe ƒuƒluwo ate ŋu agbɔ agbe agble sia.
  status: draft
q8.prompt:
  fr: La souche d'un arbre malade fait de nouvelles pousses. Que faites-vous ?
  text: Ati si lé dɔ ƒe takpo le alɔ yeyewo ɖem. Nu ka nàwɔ?
  status: draft
q8.a:
  fr: Je garde la plus belle.
  text: Magblẽ nyuitɔ ɖi.
  status: draft
q8.b:
  fr: Je les supprime.
  text: Maɖe wo ɖa.
  status: draft
q8.c:
  fr: Je greffe dessus.
  text: Mawɔ greffe ɖe wo ŋu.
  status: draft
q8.explanation:
  fr: Ces pousses portent encore la maladie.
  text: Dɔlélea gale alɔ yeye siawo me.
  status: draft
q9.prompt:
  fr: Le conseiller confirme le swollen shoot chez vous. Que faites-vous pour vos voisins ?
  text: Aɖaŋuɖola la ɖo kpe edzi be swollen shoot le wò agble me. Nu ka nàwɔ na wò aƒelikawo?
  status: draft
q9.a:
  fr: Je les préviens tout de suite.
  text: Mana woanya enumake.
  status: draft
q9.b:
  fr: Je garde le secret.
  text: Maɣla nya la.
  status: draft
q9.c:
  fr: J'attends qu'ils le voient eux-mêmes.
  text: Malala woawo ŋutɔ nakpɔe.
  status: draft
q9.explanation:
  fr: La maladie passe d'un champ à l'autre. Vos voisins doivent vérifier leurs arbres.
  text: Dɔlélea tsoa agble ɖeka me yia bubu me. Ele be wò aƒelikawo nalé ŋku ɖe woƒe atiwo ŋu.
  status: draft
q10.prompt:
  fr: Votre très vieux champ est sain. Le conseiller propose de replanter. Comment faites-vous ?
  text: Dɔléle mele wò agble xoxo ŋutɔ la me o. Aɖaŋuɖola la be nàdo yeyewo. Aleke nàwɔe?
  status: draft
q10.a:
  fr: Tout d'un coup.
  text: Wo katã zi ɖeka.
  status: draft
q10.b:
  fr: En brûlant d'abord le champ.
  text: Matɔ dzo agblea gbã.
  status: draft
q10.c:
  fr: Morceau par morceau.
  text: Akpa ɖeka ɖeka.
  status: draft
q10.explanation:
  fr: Les arbres qui restent vous donnent un revenu en attendant.
  text: Ati siwo susɔ la anɔ ga nam wò le esime nèle lalam.
  status: draft
alt.signs:
  fr: Trois gros plans montrent un gourmand à la tige gonflée, une jeune feuille pâle aux nervures rouges et une petite cabosse ronde sur un tronc.
  text: "Nɔnɔmetata etɔ̃: gourmand si ƒe ati te, aŋgba fɛ̃ si klu eye eƒe fliwo biã, kple kokotsetse sue nogo le atikpo ŋu."
  status: draft
alt.decline:
  fr: Un cacaoyer perd ses feuilles et ses cabosses en trois étapes, avec une loupe sur des cochenilles blanches entourées de fourmis.
  text: Kokoti aɖe ƒe aŋgbawo kple tsetsewo le gegem le afɔɖeɖe etɔ̃ me, eye loupe fia cochenille ɣi siwo anyidiwo ƒo xlã.
  status: draft
alt.mark:
  fr: Un planteur noue un ruban sur un cacaoyer au gourmand gonflé devant une conseillère, près d'une hache barrée d'une croix.
  text: Agbledela aɖe le avɔ kakɛ blam ɖe kokoti si ƒe gourmand te ŋu le nyɔnu aɖaŋuɖola ŋkume, le fia si dzi wota atitsoga ɖo gbɔ.
  status: draft
alt.barrier:
  fr: Vue de dessus, une bande d'orangers marquée 10 m sépare de vieux cacaoyers de jeunes plants en lignes.
  text: "Wokpɔe tso dzi: aŋutitiwo ƒe teƒe si keke mita 10 le kokoti xoxowo kple ativi siwo le fli me dome."
  status: draft
alt.mistletoe:
  fr: Une touffe de gui à fleurs rouges sur une branche de cacaoyer, avec un trait de coupe en pointillés entre son attache renflée et le tronc.
  text: Gui si ƒo se dzĩ le kokoti ƒe alɔdze ŋu, eye fli fia afi si woalã le, le afi si wòlé ɖo hete kple atikpoa dome.
  status: draft
alt.old-farm:
  fr: Une planteuse et un conseiller observent une vieille cacaoyère, envahie d'herbe à gauche, désherbée, taillée et regarnie de jeunes plants à droite.
  text: "Nyɔnu agbledela kple aɖaŋuɖola le kokogble xoxo kpɔm: gbe to le miame; le ɖusime la, woŋlɔe, woɖe atiawo ŋu, eye wodo ativiwo ɖe eme."
  status: draft
alt.leaf-veins:
  fr: Une jeune feuille de cacaoyer vert pâle, avec des bandes rouges le long des nervures.
  text: Kokoti ƒe aŋgba fɛ̃ gbemu kɔkɔe, eye amadede dzĩ zɔ ɖe eƒe fliwo nu.
  status: draft
alt.leaf-red:
  fr: Une jeune feuille de cacaoyer d'un rouge uni.
  text: Kokoti ƒe aŋgba fɛ̃ si biã keŋ.
  status: draft
alt.leaf-green:
  fr: Une jeune feuille de cacaoyer d'un vert pâle uni.
  text: Kokoti ƒe aŋgba fɛ̃ si le gbemu kɔkɔe keŋ.
  status: draft
alt.false-cure:
  fr: Près d'un cacaoyer aux rameaux gonflés, un flacon échangé contre des billets et un sécateur qui coupe un seul rameau portent chacun une croix.
  text: Le kokoti si ƒe alɔdze suewo te gbɔ la, atitsoga le atukpa si wotsɔ ga le ƒeƒlem kple sécateur si le alɔdze ɖeka ko lãm ŋu.
  status: draft
