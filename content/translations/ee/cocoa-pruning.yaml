title:
  fr: Tailler le cacaoyer
  text: Kokoti ŋu ɖeɖe
  status: draft
s1:
  fr: Sans taille, le cacaoyer fait du bois au lieu de faire des cabosses.
  text: Ne womeɖe kokoti ŋu o la, alɔdzewoe wòtona ɖe tsetsewo teƒe.
  status: draft
s2:
  fr: Il monte trop haut et ses branches s'emmêlent.
  text: Ekɔna akpa, eye eƒe alɔdzewo gena ɖe wo nɔewo me.
  status: draft
s3:
  fr: L'air ne passe plus, et la pourriture s'installe.
  text: Ya megatoa eme o, eye nuƒaƒã gena ɖe eme.
  status: draft
s4:
  fr: Chaque cabosse pourrie ou trop haute manque dans votre sac.
  text: Kokotsetse ɖe sia ɖe si ƒaƒã alo le dzi akpa la maɖo wò kotoku me o.
  status: draft
s5:
  fr: Un arbre taillé sèche vite après la pluie, et se récolte depuis le sol.
  text: Ati si ŋu woɖe la ƒuna kaba le tsidzadza megbe, eye wonɔa anyigba gbea eƒe tsetsewo.
  status: draft
s6:
  fr: "Ce travail coûte peu de francs : il demande surtout votre temps."
  text: "Dɔ sia mexɔa ga geɖe o: wò ɣeyiɣie wòbiana wu."
  status: draft
s7:
  fr: Formez l'arbre pendant ses trois premières années.
  text: Ɖɔ atia ɖo le eƒe ƒe etɔ̃ gbãtɔwo me.
  status: draft
s8:
  fr: Gardez un seul tronc, avec 3 à 5 grosses branches.
  text: Gblẽ atikpo ɖeka ko ɖi, kple alɔdze gã 3 va ɖo 5.
  status: draft
s9:
  fr: "Elles partent du tronc vers la hauteur de votre tête : c'est la fourche."
  text: "Wodzena le atikpoa ŋu le wò ta ƒe kɔkɔme lɔƒo: afi mae woyɔna be fourche."
  status: draft
s36:
  fr: La bonne fourche est entre un mètre et demi et deux mètres du sol.
  text: Fourche nyui nɔa mita ɖeka kple afã va ɖo mita eve tso anyigba.
  status: draft
s10:
  fr: Si cette fourche est trop basse, laissez monter une pousse forte pour la remplacer.
  text: Ne fourche sia le anyi akpa la, gblẽ alɔ yeye sesẽ aɖe ɖi wòatsi aɖɔlii.
  status: draft
s11:
  fr: Le gourmand est une pousse qui monte tout droit sur le tronc.
  text: Gourmand enye alɔ yeye si dona le atikpoa ŋu heyia dzi tẽe.
  status: draft
s12:
  fr: Il prend la sève, la nourriture dont les cabosses ont besoin.
  text: Exɔa atia me tsi, si nye nuɖuɖu si kokotsetsewo hiã.
  status: draft
s13:
  fr: Coupez-le encore tendre, au ras du tronc, sans déchirer l'écorce.
  text: Lãe esime wògale fɛ̃, le atikpoa ŋu pɛpɛpɛ, eye mègavuvu atia ƒe tsro o.
  status: draft
s14:
  fr: Si vous laissez un bout, il repousse en bouquet.
  text: Ne ègblẽ eƒe kakɛ ɖi la, egadzena gbogbo.
  status: draft
s38:
  fr: "Ne raclez pas le tronc : c'est là que sortent les fleurs."
  text: "Mègakpa atikpoa ŋu o: afi mae seƒoƒowo dona le."
  status: draft
s15:
  fr: Repassez souvent pendant les pluies.
  text: Nɔ tɔtrɔm va edziedzi le tsidzaŋɔli.
  status: draft
s16:
  fr: Faites la grande taille en mars ou avril, après la récolte et avant les fleurs.
  text: Wɔ atiwo ŋu ɖeɖe gã la le tedoxe (mars) alo afɔfĩe (avril) me, le nuŋeŋe megbe, hafi woaƒo se.
  status: draft
s17:
  fr: Si les arbres ont encore soif, attendez le retour des pluies.
  text: Ne tsikɔ gale atiawo wum la, lala va se ɖe esime tsi gadze dzadza.
  status: draft
s18:
  fr: Prenez un sécateur, ces gros ciseaux à branches, et une scie à long manche.
  text: Zã sécateur, si nye sakisi gã si lãa alɔdze, kple laxalaxa si ƒe ati didi.
  status: draft
s37:
  fr: Gardez-les propres et bien aiguisés.
  text: Na woanɔ dzadzɛ, eye woaɖa nyuie.
  status: draft
s19:
  fr: Travaillez depuis le sol, sans grimper, et éloignez les enfants.
  text: Nɔ anyigba nàwɔ dɔa; mègalia ati o, eye na ɖeviwo nate ɖa.
  status: draft
s20:
  fr: Enlevez d'abord le bois mort ou malade.
  text: Ɖe alɔdze kukuwo alo esiwo lé dɔ la ɖa gbã.
  status: draft
s21:
  fr: Coupez ensuite les petites branches qui pendent, s'emmêlent ou poussent vers l'intérieur.
  text: Emegbe lã alɔdze sue siwo ku ɖe anyi, esiwo ge ɖe wo nɔewo me, alo esiwo trɔ ɖe atia me.
  status: draft
s22:
  fr: Entaillez une grosse branche par-dessous, avant de la scier par-dessus.
  text: Si alɔdze gã ƒe ete vie, hafi nàtsɔ laxalaxa alãe tso edzi.
  status: draft
s23:
  fr: Gardez l'arbre à 3 ou 4 m, deux fois la hauteur d'un adulte.
  text: Na atia ƒe kɔkɔme nanɔ mita 3 alo 4, si nye ame tsitsi ƒe kɔkɔme zi eve.
  status: draft
s24:
  fr: Abaissez un vieil arbre peu à peu, sur deux ou trois ans.
  text: Ɖe ati xoxo ƒe kɔkɔme dzi kpɔtɔ vivivi, le ƒe eve alo etɔ̃ me.
  status: draft
s25:
  fr: L'erreur, c'est de trop couper et d'ouvrir le sommet.
  text: Vodadaa enye be woalãe akpa, eye woaʋu eƒe tame.
  status: draft
s26:
  fr: Le soleil entre, et les mirides, ces insectes piqueurs, arrivent.
  text: Ŋdɔ gena ɖe eme, eye miride, nudzodzoe siwo tea nu la, vana.
  status: draft
s27:
  fr: Enlevez au plus un quart des feuilles à la fois.
  text: Mègaɖe aŋgbawo ɖa wòawu woƒe kuata zi ɖeka o.
  status: draft
s28:
  fr: Au sol, vous devez voir seulement de petites taches de soleil.
  text: Le anyigba la, ŋdɔ ƒe teƒe suesuewo koe wòle be nàkpɔ.
  status: draft
s29:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s30:
  fr: Gardez un seul tronc, sans gourmands.
  text: Gblẽ atikpo ɖeka ko ɖi, gourmand manɔmee.
  status: draft
s31:
  fr: Faites la grande taille au retour des pluies.
  text: Wɔ atiwo ŋu ɖeɖe gã la ne tsi gadze dzadza.
  status: draft
s32:
  fr: Laissez de l'air dessous, et un toit de feuilles dessus.
  text: Na ya nato ete, eye aŋgbawo natsyɔ eta.
  status: draft
s33:
  fr: À la bonne saison, taillez dix arbres.
  text: Ne ɣeyiɣi nyuia de la, ɖe ati ewo ŋu.
  status: draft
s34:
  fr: Attachez un ruban à dix autres, que vous laissez sans taille.
  text: Bla avɔ kakɛ ɖe ati ewo bubu siwo ŋu màɖe o la ŋu.
  status: draft
s35:
  fr: À la récolte, comptez les cabosses saines de chaque côté.
  text: Le nuŋeɣi la, xlẽ kokotsetse nyuiwo le akpa ɖe sia ɖe.
  status: draft
q1.prompt:
  fr: Combien de troncs garde-t-on sur un cacaoyer ?
  text: Atikpo nenie wogblẽna ɖi le kokoti ɖeka ŋu?
  status: draft
q1.a:
  fr: Deux ou trois.
  text: Eve alo etɔ̃.
  status: draft
q1.b:
  fr: Un seul.
  text: Ɖeka ko.
  status: draft
q1.c:
  fr: Le plus possible.
  text: Geɖe ale si woate ŋui.
  status: draft
q1.explanation:
  fr: Un seul tronc laisse passer l'air et nourrit mieux ses cabosses.
  text: Atikpo ɖeka ɖea mɔ ya tona, eye wònaa nuɖuɖu eƒe tsetsewo nyuie wu.
  status: draft
q2.prompt:
  fr: Une pousse monte tout droit sur le tronc d'un arbre bien formé. Que faites-vous ?
  text: Alɔ yeye aɖe le dzi yim tẽe le ati si woɖɔ ɖo nyuie ƒe atikpo ŋu. Nu ka nàwɔ?
  status: draft
q2.a:
  fr: Je la coupe au ras du tronc.
  text: Malãe le atikpoa ŋu pɛpɛpɛ.
  status: draft
q2.b:
  fr: Je la laisse grandir.
  text: Magblẽe ɖi wòatsi.
  status: draft
q2.c:
  fr: Je coupe sa pointe.
  text: Malã eƒe nugbɔ.
  status: draft
q2.explanation:
  fr: C'est un gourmand. Il prend la sève des cabosses.
  text: Gourmand wònye. Exɔa kokotsetsewo ƒe nuɖuɖu.
  status: draft
q3.prompt:
  fr: Vous avez enlevé trois gourmands. Quelle coupe est réussie ?
  text: Èɖe gourmand etɔ̃ ɖa. Kae nèlã nyuie?
  status: draft
q3.a:
  fr: Cette coupe.
  text: Esia.
  status: draft
q3.b:
  fr: Cette coupe.
  text: Esia.
  status: draft
q3.c:
  fr: Cette coupe.
  text: Esia.
  status: draft
q3.explanation:
  fr: Un bout laissé repousse en bouquet, et une écorce déchirée guérit mal.
  text: Kakɛ si wogblẽ ɖi la gadzena gbogbo, eye tsro si vuvu ƒe abi mekuna nyuie o.
  status: draft
q4.prompt:
  fr: Quel est le bon moment pour la grande taille ?
  text: Ɣeyiɣi kae nyo na atiwo ŋu ɖeɖe gã la?
  status: draft
q4.a:
  fr: En plein harmattan.
  text: Le pepi ƒe titina.
  status: draft
q4.b:
  fr: Au retour des pluies.
  text: Ne tsi gadze dzadza.
  status: draft
q4.c:
  fr: Au milieu de la récolte.
  text: Le nuŋeɣi ƒe titina.
  status: draft
q4.explanation:
  fr: En mars ou avril, la récolte est finie et la pluie aide l'arbre à repartir.
  text: Le tedoxe (mars) alo afɔfĩe (avril) me la, nuŋeŋe wu enu, eye tsidzadza kpena ɖe atia ŋu wògadzena.
  status: draft
q5.prompt:
  fr: Vous commencez à tailler un arbre. Que coupez-vous en premier ?
  text: Èdze ati aɖe ŋu ɖeɖe gɔme. Nu ka nàlã gbã?
  status: draft
q5.a:
  fr: Le bois mort.
  text: Alɔdze kukuwo.
  status: draft
q5.b:
  fr: Les branches du sommet.
  text: Alɔdze siwo le etame.
  status: draft
q5.c:
  fr: Les plus grosses branches.
  text: Alɔdze lolotɔwo.
  status: draft
q5.explanation:
  fr: Le bois mort ne produit rien, et il peut garder des maladies.
  text: Alɔdze kuku metsea naneke o, eye dɔlélewo ate ŋu anɔ eme.
  status: draft
q6.prompt:
  fr: Une branche à couper est trop haute pour votre bras. Que faites-vous ?
  text: Alɔdze si nàlã la le dzi akpa na wò abɔ. Nu ka nàwɔ?
  status: draft
q6.a:
  fr: Je prends un outil à long manche.
  text: Mazã dɔwɔnu si ƒe ati didi.
  status: draft
q6.b:
  fr: Je grimpe dans l'arbre.
  text: Malia atia.
  status: draft
q6.c:
  fr: Je fais monter un enfant.
  text: Mana ɖevi aɖe naliae.
  status: draft
q6.explanation:
  fr: On taille depuis le sol, pour éviter les chutes.
  text: Anyigba wonɔna ɖea ati ŋu, be ame nagage adze anyi o.
  status: draft
q7.prompt:
  fr: Vous avez fini de tailler. Que devez-vous voir au sol ?
  text: Èɖe atiawo ŋu vɔ. Nu ka wòle be nàkpɔ le anyigba?
  status: draft
q7.a:
  fr: Du soleil partout.
  text: Ŋdɔ le afi sia afi.
  status: draft
q7.b:
  fr: De grands ronds de plein soleil.
  text: Ŋdɔ sesẽ ƒe teƒe nogo gãwo.
  status: draft
q7.c:
  fr: De petites taches de soleil.
  text: Ŋdɔ ƒe teƒe suesuewo.
  status: draft
q7.explanation:
  fr: Le toit de feuilles doit rester fermé, sinon les mirides arrivent.
  text: Ele be aŋgbawo natsyɔ eta keŋ; ne menye nenema o la, miride-wo ava.
  status: draft
q8.prompt:
  fr: Un jeune cacaoyer fait sa fourche à hauteur du genou. Que faites-vous ?
  text: Kokoti fɛ̃ aɖe ƒe fourche le klo ƒe kɔkɔme. Nu ka nàwɔ?
  status: draft
q8.a:
  fr: Je l'arrache.
  text: Mahoe.
  status: draft
q8.b:
  fr: Je laisse monter une pousse forte.
  text: Magblẽ alɔ yeye sesẽ aɖe ɖi wòatsi.
  status: draft
q8.c:
  fr: Je le garde aussi bas.
  text: Magblẽe ɖi kpuie nenema.
  status: draft
q8.explanation:
  fr: Cette pousse fera une nouvelle fourche, plus haut.
  text: Alɔ yeye sia awɔ fourche yeye si akɔ wu.
  status: draft
q9.prompt:
  fr: En mars, vos arbres souffrent encore de la sécheresse. Que faites-vous ?
  text: Le tedoxe (mars) me la, kuɖiɖi gale fu ɖem na wò atiwo. Nu ka nàwɔ?
  status: draft
q9.a:
  fr: Je taille fort tout de suite.
  text: Maɖe wo ŋu vevie enumake.
  status: draft
q9.b:
  fr: Je coupe tous les sommets.
  text: Malã wo katã ƒe tame.
  status: draft
q9.c:
  fr: J'attends les pluies.
  text: Malala tsidzadza.
  status: draft
q9.explanation:
  fr: Un arbre qui a soif supporte mal la taille.
  text: Ne tsikɔ le ati wum la, eŋu ɖeɖe ɖea fu nɛ.
  status: draft
q10.prompt:
  fr: Vous devez enlever une grosse branche. Comment commencez-vous ?
  text: Ele be nàɖe alɔdze gã aɖe ɖa. Aleke nàdze egɔme?
  status: draft
q10.a:
  fr: Je l'entaille dessous.
  text: Masi ete vie.
  status: draft
q10.b:
  fr: Je la scie dessus.
  text: Matsɔ laxalaxa alãe tso edzi.
  status: draft
q10.c:
  fr: Je tire fort pour la casser.
  text: Mahee sesĩe wòaŋe.
  status: draft
q10.explanation:
  fr: Ainsi, la branche tombe sans arracher l'écorce.
  text: Ale alɔdzea gena, eye mevuvua atia ƒe tsro o.
  status: draft
alt.tangled:
  fr: Un cacaoyer très haut à quatre troncs, aux branches emmêlées et pendantes, avec de rares cabosses hors de portée d'un planteur.
  text: Kokoti kɔkɔ ŋutɔ si to atikpo ene, si ƒe alɔdzewo ge ɖe wo nɔewo me heku ɖe anyi, kple tsetse ʋɛ siwo agbledela ƒe asi mesu o.
  status: draft
alt.before-after:
  fr: Le même cacaoyer avant la taille, touffu et plein de gourmands, puis après, avec un tronc dégagé couvert de cabosses sous un toit de feuilles continu.
  text: Kokoti ɖeka ma ke hafi woɖe eŋu, evu eye gourmand-wo yɔ eŋu; kple emegbe, eƒe atikpo ŋu kɔ eye tsetsewo xɔ eŋu le aŋgba siwo tsyɔ eta keŋ te.
  status: draft
alt.shape:
  fr: Un cacaoyer à un tronc et quatre branches, dont la fourche arrive à la tête d'une planteuse, avec une flèche de hauteur marquée de 3 à 4 m.
  text: Kokoti si to atikpo ɖeka kple alɔdze ene, si ƒe fourche ɖo nyɔnu agbledela ƒe ta, eye aŋutrɔ fia kɔkɔme mita 3 va ɖo 4.
  status: draft
alt.sucker:
  fr: Un sécateur coupe au ras du tronc un gourmand qui monte tout droit, sous des branches étalées sur les côtés.
  text: Sécateur le gourmand si yi dzi tẽe lãm le atikpoa ŋu pɛpɛpɛ, le alɔdze siwo keke ɖe axadzi te.
  status: draft
alt.branches:
  fr: Un planteur au sol tient une scie à long manche devant un cacaoyer où des pointillés marquent une branche morte, une branche pendante et une branche rentrante.
  text: Agbledela aɖe le anyigba lé laxalaxa si ƒe ati didi le kokoti ŋgɔ, eye wode dzesi alɔdze kuku, alɔdze si ku ɖe anyi kple alɔdze si trɔ ɖe atia me.
  status: draft
alt.open-crown:
  fr: Deux cacaoyers sous le soleil, l'un au toit de feuilles fermé avec une coche, l'autre au sommet grand ouvert et aux rameaux brûlés avec une croix.
  text: "Kokoti eve le ŋdɔ me: aŋgbawo tsyɔ ɖeka ta keŋ, kple dzesi nyui; evelia ƒe tame ʋu baa eye eƒe alɔdze suewo fiã, kple atitsoga."
  status: draft
alt.cut-clean:
  fr: Un tronc de cacaoyer avec une petite coupe lisse, au ras de l'écorce.
  text: Kokoti ƒe atikpo si ŋu teƒe sue si wolã la zrɔ̃ hesɔ kple tsroa.
  status: draft
alt.cut-stub:
  fr: Un tronc de cacaoyer d'où dépasse un long bout de pousse coupée.
  text: Kokoti ƒe atikpo si ŋu alɔ yeye si wolã ƒe kakɛ didi do le.
  status: draft
alt.cut-torn:
  fr: Un tronc de cacaoyer avec une longue bande d'écorce partie sous la coupe.
  text: Kokoti ƒe atikpo si ƒe tsro vuvu legbee le afi si wolã la te.
  status: draft
alt.tools:
  fr: Sous un premier nuage de pluie, un planteur debout au sol avec une scie à long manche et un sécateur porte une coche, à côté d'un adulte grimpé dans un cacaoyer, marqué d'une croix.
  text: Le tsidzalilikpo gbãtɔ te la, dzesi nyui le agbledela si le anyigba kple laxalaxa si ƒe ati didi kple sécateur ŋu, eye atitsoga le ame tsitsi si lia kokoti ŋu.
  status: draft
