title:
  fr: La pourriture brune
  text: Ƒaƒã kɔdzẽ (pourriture brune)
  status: draft
s1:
  fr: Une tache brune et ferme apparaît sur une cabosse.
  text: Teƒe kɔdzẽ sesẽ aɖe dona ɖe kokotsetse ŋu.
  status: draft
s2:
  fr: En quelques jours, elle s'élargit et se couvre d'une poudre blanche.
  text: Le ŋkeke ʋɛ aɖewo me la, ekekena, eye wɔ ɣi tsyɔa edzi.
  status: draft
s3:
  fr: En deux semaines environ, les fèves sont touchées, et la cabosse noircit.
  text: Le abe kɔsiɖa eve ene me la, eɖoa kuawo gbɔ, eye kokotsetsea nyɔna.
  status: draft
s4:
  fr: C'est la pourriture brune, la maladie de la saison des pluies.
  text: Esiae nye ƒaƒã kɔdzẽ, si nye tsidzaŋɔli ƒe dɔléle.
  status: draft
s5:
  fr: Dans un champ très humide, elle peut prendre plus d'un sac sur deux.
  text: Le agble si ƒo tsi ŋutɔ me la, ate ŋu axɔ wu kotoku ɖeka le eve me.
  status: draft
s6:
  fr: Elle part du sol, avec les éclaboussures des premières pluies.
  text: Anyigba wòtsona, ne tsi gbãtɔwo dza hehlẽ ɖe dzi.
  status: draft
s7:
  fr: Ensuite, chaque cabosse pourrie laissée sur l'arbre contamine ses voisines.
  text: Emegbe la, kokotsetse ƒaƒã ɖe sia ɖe si wogblẽ ɖe atia dzi tsɔa dɔa naa esiwo le exa.
  status: draft
s8:
  fr: Avant les pluies, décrochez toutes les vieilles cabosses noires, même les plus hautes.
  text: Hafi tsi nadze dzadza la, ɖe kokotsetse yibɔ xoxoawo katã ɖa, esiwo le dzi ʋĩi gɔ̃ hã.
  status: draft
s9:
  fr: Coupez les gourmands, ces pousses qui montent tout droit, et allégez l'ombre trop épaisse.
  text: Lã gourmand-wo, alɔ yeye siwo yia dzi tẽe, eye nàɖe vɔvɔli si do akpa dzi akpɔtɔ.
  status: draft
s10:
  fr: Creusez des rigoles pour vider les flaques.
  text: Ku tsimɔwo be tsi siwo xa la nasi adzo.
  status: draft
s11:
  fr: Quand l'air passe, les cabosses sèchent vite et la maladie ralentit.
  text: Ne ya to eme la, kokotsetsewo ŋu ƒuna kaba, eye dɔlélea ƒe du dzi ɖena.
  status: draft
s12:
  fr: Pendant les pluies, visitez vos arbres chaque semaine.
  text: Le tsidzaŋɔli la, kpɔ wò atiwo ɖa kɔsiɖa sia kɔsiɖa.
  status: draft
s13:
  fr: Coupez toute cabosse malade, dès la première tache.
  text: Lã kokotsetse ɖe sia ɖe si lé dɔ, ne dzesi gbãtɔ do ko.
  status: draft
s14:
  fr: Nettoyez l'outil avant de toucher une cabosse saine.
  text: Klɔ dɔwɔnua ŋu hafi nàtsɔe aka kokotsetse nyui ŋu.
  status: draft
s15:
  fr: De toutes petites cabosses jaunissent et se rident parfois sur le tronc.
  text: Ɣeaɖewoɣi la, kokotsetse suesuewo wɔa aŋgbaɖiɖi, eye woyrɔna le atikpoa ŋu.
  status: draft
s16:
  fr: "Souvent, ce n'est pas une maladie : l'arbre en porte trop, et traiter est inutile."
  text: "Zi geɖe la, menye dɔlélee o: atiae tse akpa, eye atike hehlẽ mehiã o."
  status: draft
s17:
  fr: Retirer les cabosses malades ne suffit pas toujours.
  text: Menye ɣesiaɣie kokotsetse siwo lé dɔ ɖeɖe ɖa suna o.
  status: draft
s36:
  fr: Si la pourriture continue, ou si l'écorce devient rouge et mouillée, appelez le conseiller.
  text: Ne ƒaƒãa yi edzi, alo atia ƒe tsro biã heƒo tsi la, yɔ aɖaŋuɖola la.
  status: draft
s18:
  fr: Il peut indiquer un fongicide, un produit contre la pourriture, autorisé pour le cacao.
  text: Ate ŋu afia wò fongicide, si nye atike si tsia tre ɖe ƒaƒã ŋu, si ŋu woɖe mɔ ɖo na koko.
  status: draft
s19:
  fr: Suivez la dose de l'étiquette, et portez toute la tenue de protection.
  text: Zã agbɔsɔsɔ si le nuŋutigbalẽa dzi, eye nàdo awu siwo kpɔa ame ta la katã.
  status: draft
s35:
  fr: Après le traitement, attendez le délai écrit sur l'étiquette avant de récolter.
  text: Ne èhlẽ atikea vɔ la, lala ɣeyiɣi si woŋlɔ ɖe nuŋutigbalẽa dzi la nade hafi nàgbe koko.
  status: draft
s20:
  fr: Ce produit protège les cabosses saines, mais ne guérit pas les autres.
  text: Atike sia kpɔa kokotsetse nyuiwo ta, gake medaa gbe le bubuawo ŋu o.
  status: draft
s21:
  fr: Un insecticide, un produit contre les insectes, ne fait rien contre cette maladie.
  text: Insecticide, atike si wua nudzodzoewo la, mewɔa naneke le dɔléle sia ŋu o.
  status: draft
s22:
  fr: L'erreur, c'est de laisser la cabosse coupée au pied de l'arbre.
  text: Vodadaa enye be woagblẽ kokotsetse si wolã la ɖe atia te.
  status: draft
s23:
  fr: À la prochaine pluie, la maladie remonte.
  text: Ne tsi gadza la, dɔlélea gatrɔna yia atia dzi.
  status: draft
s24:
  fr: Emportez les cabosses malades dans un panier, loin des cacaoyers et des ruisseaux.
  text: Tsɔ kokotsetse siwo lé dɔ la le kusi me yi adzɔge tso kokotiwo kple tɔʋuwo gbɔ.
  status: draft
s25:
  fr: Enterrez-les sous 30 cm de terre, la longueur d'un avant-bras.
  text: Ɖi wo, anyi cm 30 nanɔ wo dzi, si nye tso abɔkuglui va ɖo alɔnu.
  status: draft
s26:
  fr: Sortez aussi du champ les tas de coques vides.
  text: Lɔ tsro ƒuƒluwo ƒe kɔwo hã do goe le agblea me.
  status: draft
s27:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s28:
  fr: Faites entrer l'air avant les pluies.
  text: Na ya nage ɖe eme hafi tsi nadze dzadza.
  status: draft
s29:
  fr: Coupez chaque cabosse malade dès la première tache.
  text: Lã kokotsetse ɖe sia ɖe si lé dɔ, ne dzesi gbãtɔ do ko.
  status: draft
s30:
  fr: Sortez-la du champ et enterrez-la.
  text: Tsɔe do goe le agblea me, eye nàɖii.
  status: draft
s31:
  fr: Marquez vingt arbres avec un ruban.
  text: Tsɔ avɔ kakɛ de dzesi ati blaeve.
  status: draft
s32:
  fr: Chaque semaine, pendant un mois, retirez leurs cabosses malades.
  text: Kɔsiɖa sia kɔsiɖa hena ɣleti ɖeka la, ɖe woƒe tsetse siwo lé dɔ ɖa.
  status: draft
s33:
  fr: Posez un caillou par cabosse, en faisant un tas par semaine.
  text: Da kpeku ɖeka ɖi ɖe kokotsetse ɖe sia ɖe ta, eye nàƒo kɔ ɖeka na kɔsiɖa ɖe sia ɖe.
  status: draft
s34:
  fr: Regardez si les tas diminuent.
  text: Kpɔe ɖa be kɔawo dzi le ɖeɖem hã.
  status: draft
q1.prompt:
  fr: Vous visitez votre champ. Quelle cabosse a la pourriture brune ?
  text: Èle wò agble kpɔm ɖa. Kokotsetse ka ŋue ƒaƒã kɔdzẽ le?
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
  fr: La pourriture fait une tache brune et ferme, qui s'élargit vite.
  text: Ƒaƒãa wɔa teƒe kɔdzẽ sesẽ si kekena kaba.
  status: draft
q2.prompt:
  fr: Une tache brune s'élargit sur une cabosse verte. Que faites-vous ?
  text: Teƒe kɔdzẽ aɖe le kekem le kokotsetse gbemu ŋu. Nu ka nàwɔ?
  status: draft
q2.a:
  fr: J'attends qu'elle mûrisse.
  text: Malala wòaɖi.
  status: draft
q2.b:
  fr: Je gratte la tache.
  text: Makpa teƒe kɔdzẽa ɖa.
  status: draft
q2.c:
  fr: Je coupe la cabosse.
  text: Malã kokotsetsea.
  status: draft
q2.explanation:
  fr: Coupée tôt, elle n'a pas le temps de contaminer ses voisines.
  text: Ne wolãe kaba la, mekpɔa ɣeyiɣi tsɔa dɔa naa esiwo le exa o.
  status: draft
q3.prompt:
  fr: Votre panier est plein de cabosses malades. Qu'en faites-vous ?
  text: Kokotsetse siwo lé dɔ yɔ wò kusi me. Nu ka nàtsɔ wo awɔ?
  status: draft
q3.a:
  fr: Je les enterre hors du champ.
  text: Maɖi wo ɖe agblea godo.
  status: draft
q3.b:
  fr: Je les vide sous un arbre.
  text: Makɔ wo ɖe ati aɖe te.
  status: draft
q3.c:
  fr: Je les jette au ruisseau.
  text: Matsɔ wo akɔ ɖe tɔʋua me.
  status: draft
q3.explanation:
  fr: Sous la terre, loin des cacaoyers, la pluie ne disperse plus la maladie.
  text: Ne wole tome, le adzɔge tso kokotiawo gbɔ la, tsidzadza megakakaa dɔlélea o.
  status: draft
q4.prompt:
  fr: En février, de vieilles cabosses noires pendent tout en haut. Que faites-vous ?
  text: Le dzodze (février) me la, kokotsetse yibɔ xoxowo ku ɖe dzi ʋĩi. Nu ka nàwɔ?
  status: draft
q4.a:
  fr: J'attends qu'elles tombent.
  text: Malala woage.
  status: draft
q4.b:
  fr: Je les laisse jusqu'à la récolte.
  text: Magblẽ wo ɖi va se ɖe nuŋeɣi.
  status: draft
q4.c:
  fr: Je les décroche.
  text: Maɖe wo ɖa.
  status: draft
q4.explanation:
  fr: Elles gardent la maladie et la relancent aux premières pluies.
  text: Dɔlélea nɔa wo me, eye wogakakanɛ ne tsi gbãtɔwo dza.
  status: draft
q5.prompt:
  fr: Votre champ reste sombre et humide. Comment freiner la pourriture ?
  text: Wò agblea me do viviti, eye wòƒo tsi. Aleke nàwɔ aɖe ƒaƒãa dzi akpɔtɔ?
  status: draft
q5.a:
  fr: J'ajoute des bananiers.
  text: Mado akɔɖutiwo akpee.
  status: draft
q5.b:
  fr: Je taille pour aérer.
  text: Maɖe atiawo ŋu be ya nato eme.
  status: draft
q5.c:
  fr: Je garde tous les gourmands.
  text: Magblẽ gourmand-awo katã ɖi.
  status: draft
q5.explanation:
  fr: Quand l'air passe, les cabosses sèchent vite.
  text: Ne ya to eme la, kokotsetsewo ŋu ƒuna kaba.
  status: draft
q6.prompt:
  fr: Quand la pourriture brune avance-t-elle le plus vite ?
  text: Ɣekaɣi ƒaƒã kɔdzẽ kakana kaba wu?
  status: draft
q6.a:
  fr: Pendant l'harmattan.
  text: Le pepi me.
  status: draft
q6.b:
  fr: En saison sèche.
  text: Le dzomeŋɔli.
  status: draft
q6.c:
  fr: Pendant les pluies.
  text: Le tsidzaŋɔli.
  status: draft
q6.explanation:
  fr: Les gouttes de pluie portent la maladie d'une cabosse à l'autre.
  text: Tsi si dzana la tsɔa dɔlélea tso kokotsetse ɖeka ŋu yia bubu ŋu.
  status: draft
q7.prompt:
  fr: Vous venez de couper une cabosse pourrie. Que faites-vous de l'outil ?
  text: Èlã kokotsetse ƒaƒã fifi laa. Nu ka nàwɔ dɔwɔnua?
  status: draft
q7.a:
  fr: Je récolte aussitôt avec.
  text: Matsɔe agbe koko enumake.
  status: draft
q7.b:
  fr: Je le nettoie avant de continuer.
  text: Maklɔ eŋu hafi ayi edzi.
  status: draft
q7.c:
  fr: Je le range sans le laver.
  text: Madzrae ɖo, nyemaklɔe o.
  status: draft
q7.explanation:
  fr: Un outil sale porte la maladie aux cabosses saines.
  text: Dɔwɔnu ƒoɖi tsɔa dɔlélea yia kokotsetse nyuiwo ŋu.
  status: draft
q8.prompt:
  fr: Malgré vos passages, la pourriture continue. Que faites-vous ?
  text: Togbɔ be èle agblea me tom hã la, ƒaƒãa le edzi yim. Nu ka nàwɔ?
  status: draft
q8.a:
  fr: Je traite avec un insecticide.
  text: Mahlẽ atike si wua nudzodzoewo.
  status: draft
q8.b:
  fr: J'arrête mes passages.
  text: Madzudzɔ agblea me toto.
  status: draft
q8.c:
  fr: J'appelle le conseiller.
  text: Mayɔ aɖaŋuɖola la.
  status: draft
q8.explanation:
  fr: Le conseiller peut indiquer un produit autorisé. Un insecticide ne sert à rien ici.
  text: Aɖaŋuɖola la ate ŋu afia atike si ŋu woɖe mɔ ɖo. Atike si wua nudzodzoewo meɖea vi aɖeke le afi sia o.
  status: draft
q9.prompt:
  fr: Que fait un fongicide autorisé pour le cacao ?
  text: Nu ka fongicide si ŋu woɖe mɔ ɖo na koko la wɔna?
  status: draft
q9.a:
  fr: Il guérit les cabosses déjà pourries.
  text: Edaa gbe le kokotsetse siwo ƒaƒã xoxo ŋu.
  status: draft
q9.b:
  fr: Il protège les cabosses saines.
  text: Ekpɔa kokotsetse nyuiwo ta.
  status: draft
q9.c:
  fr: Il tue les insectes.
  text: Ewua nudzodzoewo.
  status: draft
q9.explanation:
  fr: Une cabosse pourrie ne guérit pas. Il faut toujours la retirer.
  text: Kokotsetse ƒaƒã mehayana o. Ele be nàɖee ɖa ɣesiaɣi.
  status: draft
q10.prompt:
  fr: Quelques toutes petites cabosses jaunissent et se rident. Quelle est la cause habituelle ?
  text: Kokotsetse suesue aɖewo wɔ aŋgbaɖiɖi heyrɔ. Nu ka gbɔe wòtsona zi geɖe?
  status: draft
q10.a:
  fr: L'arbre en porte simplement trop.
  text: Ɖeko atia tse akpa.
  status: draft
q10.b:
  fr: C'est la pourriture brune.
  text: Ƒaƒã kɔdzẽ wònye.
  status: draft
q10.c:
  fr: Elles sont déjà mûres.
  text: Woɖi xoxo.
  status: draft
q10.explanation:
  fr: L'arbre garde seulement les cabosses qu'il peut nourrir.
  text: Kokotsetse siwo atia ate ŋu anyi la koe wòléna ɖe te.
  status: draft
alt.stages:
  fr: Trois cabosses sur un tronc montrent une petite tache brune, puis une grande tache couverte de poudre blanche, puis une cabosse noire et desséchée.
  text: "Kokotsetse etɔ̃ le atikpo ŋu: teƒe kɔdzẽ sue le gbãtɔ ŋu, teƒe gã si dzi wɔ ɣi tsyɔ le evelia ŋu, eye etɔ̃lia nyɔ heƒu."
  status: draft
alt.splash:
  fr: Sous la pluie, des gouttes rebondissent de coques pourries au sol vers une cabosse basse, et coulent d'une cabosse noire sur une cabosse verte.
  text: Le tsidzadza me la, tsi le hehlẽm tso tsro ƒaƒã siwo le anyigba dzi yi kokotsetse si le anyime ŋu, eye wòle sisim tso kokotsetse yibɔ ŋu ɖe gbemu dzi.
  status: draft
alt.air:
  fr: Des flèches de vent passent sous des cacaoyers taillés, où un planteur décroche une vieille cabosse noire à la perche, près d'une rigole qui vide une flaque.
  text: Ya le ƒoƒom le kokoti siwo ŋu woɖe te, afi si agbledela aɖe tsɔ ati didi le kokotsetse yibɔ xoxo ɖem le, le tsimɔ si kplɔ tsi xaxa dzoe gbɔ.
  status: draft
alt.round:
  fr: Une planteuse coupe sur un tronc une cabosse verte tachée de brun, au-dessus d'un panier de cabosses malades, sous une rangée de sept soleils.
  text: Nyɔnu agbledela aɖe le kokotsetse gbemu si ŋu teƒe kɔdzẽ le lãm le atikpo ŋu, le kusi si me kokotsetse siwo lé dɔ le tame, le ɣe adre te.
  status: draft
alt.bury:
  fr: Un trou en coupe loin des arbres, avec des cabosses brunes sous 30 cm de terre et une coche, à côté de cabosses brunes jetées au pied d'un cacaoyer avec une croix.
  text: Dzesi nyui le do si le adzɔge tso atiwo gbɔ, si me kokotsetse kɔdzẽwo le le anyi cm 30 te ŋu, eye atitsoga le kokotsetse kɔdzẽ siwo wokɔ ɖe kokoti te ŋu.
  status: draft
alt.advisor:
  fr: Un planteur montre à une conseillère une plaque rougeâtre et humide sur un tronc qui porte plusieurs cabosses brunes.
  text: Agbledela aɖe le teƒe si biã heƒo tsi fiam nyɔnu aɖaŋuɖola, le atikpo si ŋu kokotsetse kɔdzẽ geɖe le ŋu.
  status: draft
alt.pod-patch:
  fr: Une grosse cabosse verte sur un tronc, avec une seule large tache brune.
  text: Kokotsetse gbemu gã le atikpo ŋu, kple teƒe kɔdzẽ gã ɖeka ko.
  status: draft
alt.pod-specks:
  fr: Une grosse cabosse verte sur un tronc, avec beaucoup de petits points noirs.
  text: Kokotsetse gbemu gã le atikpo ŋu, kple dzesi yibɔ sue geɖe.
  status: draft
alt.pod-tiny:
  fr: Une toute petite cabosse jaune et ridée, attachée à un tronc.
  text: Kokotsetse suesue si wɔ aŋgbaɖiɖi heyrɔ le atikpo ŋu.
  status: draft
