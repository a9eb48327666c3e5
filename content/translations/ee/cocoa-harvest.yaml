title:
  fr: Récolter et écabosser
  text: Koko gbegbe kple egbagbã
  status: draft
s1:
  fr: Quand l'argent manque, on a envie de cueillir les cabosses encore vertes.
  text: Ne ga meli o la, edzroa ame be wòagbe kokotsetse siwo gale gbemu.
  status: draft
s2:
  fr: Mais leurs fèves fermentent mal et donnent un mauvais cacao.
  text: Gake woƒe kuwo meʋãna nyuie o, eye wonaa koko gbegblẽ.
  status: draft
s3:
  fr: Si vous attendez trop, au contraire, les fèves germent dans la cabosse.
  text: Ke ne èlala akpa hã la, kuawo miena ɖe kokotsetsea me.
  status: draft
s4:
  fr: Une cabosse met cinq à six mois pour mûrir.
  text: Exɔa ɣleti atɔ̃ va ɖo ade hafi kokotsetse ɖina.
  status: draft
s5:
  fr: Cueillie au mauvais moment, elle gâche tout ce temps de travail.
  text: Ne ègbee le ɣeyiɣi si mesɔ o dzi la, dɔ ma katã zua dzodzro.
  status: draft
s6:
  fr: Quelques poignées de mauvaises fèves peuvent faire baisser le prix du sac entier.
  text: Ku gbegblẽ asiʋlo ʋɛ aɖewo ate ŋu aɖe kotoku bliboa ƒe asi dzi akpɔtɔ.
  status: draft
s7:
  fr: En mûrissant, une cabosse verte devient jaune, et une cabosse rouge devient orange.
  text: Ne kokotsetse gbemu ɖi la, ewɔa aŋgbaɖiɖi, eye dzĩa ya nɔna abe aŋutiɖiɖi ene.
  status: draft
s8:
  fr: Le rouge seul ne veut donc pas dire mûr.
  text: Eya ta amadede dzĩ ɖeɖe mefia be eɖi o.
  status: draft
s9:
  fr: La grande récolte va environ d'octobre à mars.
  text: Nuŋeŋe gã la nɔa anyi tso kele (octobre) va se ɖe tedoxe (mars) lɔƒo.
  status: draft
s10:
  fr: Passez tous les 10 à 15 jours, sans jamais dépasser trois semaines.
  text: To agblea me le ŋkeke 10 va ɖo 15 ɖe sia ɖe me, eye mègana wòawu kɔsiɖa etɔ̃ gbeɖe o.
  status: draft
s11:
  fr: Coupez la queue de la cabosse avec un sécateur, ces gros ciseaux bien aiguisés.
  text: Tsɔ sécateur, si nye sakisi gã ɖaɖɛ la, lã kokotsetsea ƒe ka.
  status: draft
s12:
  fr: Laissez un petit bout de queue sur l'arbre.
  text: Gblẽ ka la ƒe kakɛ sue aɖe ɖe atia ŋu.
  status: draft
s13:
  fr: Pour les cabosses hautes, prenez une lame au bout d'une perche.
  text: Le kokotsetse siwo le dzi gome la, zã hɛ si le ati didi nu.
  status: draft
s14:
  fr: Ces outils sont réservés aux adultes.
  text: Ame tsitsiwo koe azã dɔwɔnu siawo.
  status: draft
s15:
  fr: Mettez les cabosses malades à part, pour les enterrer hors du champ.
  text: Ɖe kokotsetse siwo lé dɔ la ɖe aga, be nàɖi wo ɖe agblea godo.
  status: draft
s16:
  fr: "Ouvrez les bonnes dans les trois jours : c'est l'écabossage."
  text: "Gbã nyuiawo le ŋkeke etɔ̃ me: esiae woyɔna be écabossage."
  status: draft
s17:
  fr: Si une cabosse saine est blessée, ouvrez-la le jour même.
  text: Ne kokotsetse nyui aɖe xɔ abi la, gbãe gbe ma gbe ke.
  status: draft
s18:
  fr: Frappez le milieu avec un gourdin, un court bâton de bois.
  text: Tsɔ kpo, si nye ati kpui, ƒo eƒe titina.
  status: draft
s19:
  fr: Évitez le coupe-coupe, qui blesse les fèves et les mains.
  text: Mègazã coupe-coupe o, elabena edea abi kuawo kple asiwo ŋu.
  status: draft
s20:
  fr: Sortez les fèves avec les doigts, et décollez-les les unes des autres.
  text: Tsɔ asibidɛwo ɖe kuawo, eye nàklã wo ɖa tso wo nɔewo ŋu.
  status: draft
s21:
  fr: Enlevez le cordon du milieu et les morceaux de coque.
  text: Ɖe ka si le titina kple tsro kakɛwo ɖa.
  status: draft
s22:
  fr: Écartez les fèves noires, plates ou germées.
  text: Ɖe ku yibɔwo, gbadzɛwo alo esiwo mie la ɖa.
  status: draft
s23:
  fr: Mettez les bonnes dans un panier propre, jamais par terre.
  text: Kɔ nyuiawo ɖe kusi dzadzɛ me; mègakɔ wo ɖe anyigba gbeɖe o.
  status: draft
s24:
  fr: "Ne les lavez pas : leur pulpe blanche sert à la fermentation."
  text: "Mègaklɔ wo o: woƒe pulpe ɣi lae nana woʋãna."
  status: draft
s25:
  fr: L'erreur, c'est de tirer ou de tordre la cabosse.
  text: Vodadaa enye be woahe kokotsetsea alo atroe.
  status: draft
s26:
  fr: Elle pousse sur une petite bosse de l'écorce, appelée le coussinet.
  text: Etsena ɖe teƒe sue aɖe si do le atia ƒe tsro ŋu, si woyɔna be coussinet.
  status: draft
s27:
  fr: Les prochaines fleurs sortiront de ce même endroit.
  text: Afi ma kee seƒoƒo siwo gbɔna la ado le.
  status: draft
s28:
  fr: Si vous arrachez ce coussinet, vous perdez les cabosses des saisons suivantes.
  text: Ne èvuvu coussinet sia ɖa la, àbu ƒe siwo gbɔna ƒe kokotsetsewo.
  status: draft
s29:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s30:
  fr: Récoltez souvent, et seulement les cabosses mûres.
  text: Gbe koko edziedzi, eye nàgbe esiwo ɖi la ko.
  status: draft
s31:
  fr: Coupez la queue sans blesser l'arbre.
  text: Lã ka la, eye mègade abi atia ŋu o.
  status: draft
s32:
  fr: Ouvrez au gourdin, dans les trois jours.
  text: Tsɔ kpo gbã wo le ŋkeke etɔ̃ me.
  status: draft
s33:
  fr: À votre prochain passage, récoltez vingt arbres.
  text: Ne ègayi agblea me la, gbe koko le ati blaeve dzi.
  status: draft
s34:
  fr: "Faites trois tas : les cabosses saines, les blessées et les malades."
  text: "Ƒo kɔ etɔ̃: kokotsetse nyuiwo, esiwo xɔ abi kple esiwo lé dɔ."
  status: draft
s35:
  fr: Retournez ensuite voir chaque tronc, et comptez les coussinets abîmés.
  text: Emegbe trɔ yi ɖakpɔ atikpo ɖe sia ɖe, eye nàxlẽ coussinet siwo gblẽ.
  status: draft
q1.prompt:
  fr: C'est le jour de la récolte. Quelle cabosse coupez-vous ?
  text: Egbee nye koko gbegbe ƒe ŋkeke. Kokotsetse kae nàlã?
  status: draft
q1.a:
  fr: Cette cabosse.
  text: Kokotsetse sia.
  status: draft
q1.b:
  fr: Cette cabosse.
  text: Kokotsetse sia.
  status: draft
q1.c:
  fr: Cette cabosse.
  text: Kokotsetse sia.
  status: draft
q1.explanation:
  fr: Mûre, une cabosse verte devient jaune, et une rouge devient orange.
  text: Ne kokotsetse gbemu ɖi la, ewɔa aŋgbaɖiɖi, eye dzĩa ya nɔna abe aŋutiɖiɖi ene.
  status: draft
q2.prompt:
  fr: Vous venez de récolter. Quand repassez-vous dans ce champ ?
  text: Ègbe koko vɔ fifi laa. Ɣekaɣi nàgatrɔ ava agble sia me?
  status: draft
q2.a:
  fr: Dans un mois.
  text: Le ɣleti ɖeka megbe.
  status: draft
q2.b:
  fr: Dans deux semaines.
  text: Le kɔsiɖa eve megbe.
  status: draft
q2.c:
  fr: Dans deux mois.
  text: Le ɣleti eve megbe.
  status: draft
q2.explanation:
  fr: Passez tous les 10 à 15 jours, pour éviter les fèves germées.
  text: To agblea me le ŋkeke 10 va ɖo 15 ɖe sia ɖe me, be kuawo nagamie o.
  status: draft
q3.prompt:
  fr: Une cabosse mûre est à portée de main. Comment la cueillez-vous ?
  text: Wò asi su kokotsetse aɖe si ɖi. Aleke nàgbee?
  status: draft
q3.a:
  fr: Je coupe sa queue.
  text: Malã eƒe ka.
  status: draft
q3.b:
  fr: Je la tords doucement.
  text: Matroe blewuu.
  status: draft
q3.c:
  fr: Je tire d'un coup sec.
  text: Mahee sesĩe zi ɖeka.
  status: draft
q3.explanation:
  fr: Tirer ou tordre arrache le coussinet, d'où sortent les prochaines fleurs.
  text: Ne èhee alo nètroe la, evuvua coussinet, afi si seƒoƒo siwo gbɔna dona le.
  status: draft
q4.prompt:
  fr: Un acheteur arrive bientôt. Vos cabosses sont encore vertes. Que faites-vous ?
  text: Nuƒlela aɖe gbɔna kpuie. Wò kokotsetsewo gale gbemu. Nu ka nàwɔ?
  status: draft
q4.a:
  fr: Je cueille tout.
  text: Magbe wo katã le atia dzi.
  status: draft
q4.b:
  fr: Je cueille les plus grosses.
  text: Magbe lolotɔwo le atia dzi.
  status: draft
q4.c:
  fr: Je les laisse mûrir.
  text: Magblẽ wo ɖi woaɖi.
  status: draft
q4.explanation:
  fr: Les fèves d'une cabosse verte fermentent mal.
  text: Kokotsetse gbemu ƒe kuwo meʋãna nyuie o.
  status: draft
q5.prompt:
  fr: Vous allez ouvrir vos cabosses. Quel outil prenez-vous ?
  text: Èle wò kokotsetsewo gbã ge. Dɔwɔnu kae nàzã?
  status: draft
q5.a:
  fr: Un coupe-coupe.
  text: Coupe-coupe.
  status: draft
q5.b:
  fr: Un couteau.
  text: Hɛ.
  status: draft
q5.c:
  fr: Un gourdin en bois.
  text: Kpo si wotsɔ ati wɔ.
  status: draft
q5.explanation:
  fr: Le gourdin ouvre la coque sans couper les fèves ni les mains.
  text: Kpo gbãa tsroa, eye melãa kuawo alo asiwo o.
  status: draft
q6.prompt:
  fr: Vous avez récolté lundi. Quand ouvrez-vous les cabosses ?
  text: Ègbe koko le dzoɖagbe. Ɣekaɣi nàgbã kokotsetseawo?
  status: draft
q6.a:
  fr: Le lundi suivant.
  text: Le dzoɖa si kplɔe ɖo dzi.
  status: draft
q6.b:
  fr: Après la prochaine récolte.
  text: Le koko gbegbe si gbɔna megbe.
  status: draft
q6.c:
  fr: Jeudi au plus tard.
  text: Yawoɖagbe, ne etsi megbe wu.
  status: draft
q6.explanation:
  fr: Ouvrez dans les trois jours, avant que les fèves s'abîment.
  text: Gbã wo le ŋkeke etɔ̃ me, hafi kuawo nagblẽ.
  status: draft
q7.prompt:
  fr: Une cabosse saine s'est fendue en tombant. Qu'en faites-vous ?
  text: Kokotsetse nyui aɖe ge dze anyi hedze. Nu ka nàtsɔe awɔ?
  status: draft
q7.a:
  fr: Je la jette.
  text: Matsɔe aƒu gbe.
  status: draft
q7.b:
  fr: Je l'ouvre aujourd'hui.
  text: Magbãe egbe.
  status: draft
q7.c:
  fr: Je la garde trois jours en tas.
  text: Magblẽe ɖe kɔa me ŋkeke etɔ̃.
  status: draft
q7.explanation:
  fr: Ses fèves sont encore bonnes, mais elles se gâteraient vite.
  text: Eƒe kuwo ganyo, gake woagblẽ kaba.
  status: draft
q8.prompt:
  fr: Vos fèves fraîches sont couvertes de pulpe blanche. Que faites-vous ?
  text: Pulpe ɣi le wò kokoku mumuwo ŋu. Nu ka nàwɔ?
  status: draft
q8.a:
  fr: Je garde la pulpe.
  text: Magblẽ pulpe la ɖe wo ŋu.
  status: draft
q8.b:
  fr: Je les lave au ruisseau.
  text: Maklɔ wo le tɔʋua me.
  status: draft
q8.c:
  fr: Je les frotte avec du sable.
  text: Matsɔ ƒutake atutu wo ŋu.
  status: draft
q8.explanation:
  fr: La pulpe blanche sert à la fermentation.
  text: Pulpe ɣi lae nana woʋãna.
  status: draft
q9.prompt:
  fr: Vous trouvez des fèves noires et des fèves germées. Qu'en faites-vous ?
  text: Èkpɔ ku yibɔwo kple ku siwo mie. Nu ka nàtsɔ wo awɔ?
  status: draft
q9.a:
  fr: Je les écarte des bonnes fèves.
  text: Maɖe wo ɖa le ku nyuiawo dome.
  status: draft
q9.b:
  fr: Je les mélange aux autres.
  text: Matsaka wo kple bubuawo.
  status: draft
q9.c:
  fr: Je les lave pour les garder.
  text: Maklɔ wo adzra ɖo.
  status: draft
q9.explanation:
  fr: Elles feraient baisser le prix du sac entier.
  text: Woaɖe kotoku bliboa ƒe asi dzi akpɔtɔ.
  status: draft
q10.prompt:
  fr: Pourquoi protéger la petite bosse où tient la cabosse ?
  text: Nu ka ta wòle be nàkpɔ teƒe sue si kokotsetsea lé ɖo la ta?
  status: draft
q10.a:
  fr: Les prochaines fleurs en sortiront.
  text: Afi mae seƒoƒo siwo gbɔna ado le.
  status: draft
q10.b:
  fr: Elle éloigne les insectes.
  text: Enyãa nudzodzoewo.
  status: draft
q10.c:
  fr: Elle donnera une nouvelle branche.
  text: Aɖe alɔdze yeye.
  status: draft
q10.explanation:
  fr: C'est le coussinet. Il porte les cabosses des saisons suivantes.
  text: Eyae nye coussinet. Eya ŋue ƒe siwo gbɔna ƒe kokotsetsewo anɔ.
  status: draft
alt.inside:
  fr: Trois cabosses ouvertes montrent une verte aux petites fèves serrées avec une croix, une jaune aux belles fèves blanches avec une coche et une brunie aux fèves germées avec une croix.
  text: "Kokotsetse etɔ̃ siwo wogbã: gbemu si ƒe ku suewo xaxa, kple atitsoga; aŋgbaɖiɖi si ƒe ku ɣiwo nyo, kple dzesi nyui; kɔdzẽ si ƒe kuwo mie, kple atitsoga."
  status: draft
alt.ripe-tree:
  fr: Une planteuse avec un sécateur et un panier récolte les cabosses jaunes sur le tronc d'un cacaoyer, et laisse les vertes.
  text: Nyɔnu agbledela si lé sécateur kple kusi la le kokotsetse aŋgbaɖiɖiwo gbem le kokoti ƒe atikpo ŋu, eye wògblẽ gbemuawo ɖi.
  status: draft
alt.cut:
  fr: Un sécateur coupe la queue d'une cabosse jaune en laissant un petit bout sur le tronc, près d'une bosse d'écorce qui porte des fleurs.
  text: Sécateur le kokotsetse aŋgbaɖiɖi ƒe ka lãm hegblẽ kakɛ sue ɖe atikpoa ŋu, le teƒe sue si seƒoƒowo le gbɔ.
  status: draft
alt.club:
  fr: Un adulte frappe le milieu d'une cabosse jaune avec un gourdin au-dessus d'un panier, à côté d'un coupe-coupe barré d'une croix.
  text: Ame tsitsi aɖe tsɔ kpo le kokotsetse aŋgbaɖiɖi ƒe titina ƒom le kusi tame, le coupe-coupe si dzi wota atitsoga ɖo xa.
  status: draft
alt.sorting:
  fr: Des mains séparent des fèves blanches dans un panier propre coché, à côté du cordon central, de bouts de coque et de fèves noires, marqués d'une croix.
  text: Asiwo le ku ɣiwo klãm ɖe kusi dzadzɛ si ŋu dzesi nyui le me, eye atitsoga le ka si nɔ titina, tsro kakɛwo kple ku yibɔwo ŋu.
  status: draft
alt.pulling:
  fr: Une main arrache une cabosse avec un lambeau d'écorce sous une croix, à côté d'un tronc intact qui refleurit près d'une queue coupée, sous une coche.
  text: Asi aɖe he kokotsetse kple tsro kakɛ ɖa, kple atitsoga; le exa la, atikpo nyui gale se ƒom le ka si wolã gbɔ, kple dzesi nyui.
  status: draft
alt.pod-yellow:
  fr: Une cabosse jaune sur un tronc.
  text: Kokotsetse aŋgbaɖiɖi le atikpo ŋu.
  status: draft
alt.pod-green:
  fr: Une cabosse verte sur un tronc.
  text: Kokotsetse gbemu le atikpo ŋu.
  status: draft
alt.pod-red:
  fr: Une cabosse rouge foncé sur un tronc.
  text: Kokotsetse dzĩ si do vie le atikpo ŋu.
  status: draft
alt.spoiled-sack:
  fr: Deux sacs ouverts de même taille, l'un de belles fèves brunes près d'une haute pile de pièces, l'autre mêlé de fèves plates et germées près d'une pile basse.
  text: "Kotoku eve siwo sɔ eye wo nu ʋu: ku kɔdzẽ nyuiwo le ɖeka me le gaku geɖe gbɔ; ku gbadzɛwo kple esiwo mie tsaka le evelia me le gaku ʋɛ gbɔ."
  status: draft
