title:
  fr: Nourrir le sol
  text: Nuɖuɖu nana anyigba
  status: draft
s1:
  fr: Chaque sac de cacao emporte un peu de la nourriture du sol.
  text: Koko kotoku ɖe sia ɖe tsɔa anyigba ƒe nuɖuɖu vi aɖe dzonae.
  status: draft
s2:
  fr: Si rien ne revient, la terre se fatigue.
  text: Ne naneke metrɔ va eme o la, ɖeɖi tea anyigba ŋu.
  status: draft
s3:
  fr: D'année en année, les feuilles pâlissent et les cabosses diminuent.
  text: Tso ƒe yi ƒe la, aŋgbawo ƒe amadede kluna, eye kokotsetsewo dzi ɖena kpɔtɔna.
  status: draft
s4:
  fr: Votre champ produit déjà un engrais qui ne coûte pas un franc.
  text: Wò agble le aɖu aɖe nam xoxo si mexɔa franc ɖeka gɔ̃ hã o.
  status: draft
s5:
  fr: Ce sont les feuilles mortes et les coques, c'est-à-dire les cabosses vidées.
  text: Eyae nye aŋgba ƒuƒuwo kple tsrowo, siwo nye kokotsetse siwo me woɖe kuawo le.
  status: draft
s6:
  fr: Laissez les feuilles au sol, sans les balayer ni les brûler.
  text: Gblẽ aŋgbawo ɖe anyigba; mègakplɔ wo alo atɔ dzo wo o.
  status: draft
s7:
  fr: "Avec les coques, faites du compost : en pourrissant, elles deviennent une terre très riche."
  text: "Tsɔ tsroawo wɔ compost: ne woƒaƒã la, wozua anyi si me nuɖuɖu le ŋutɔ."
  status: draft
s8:
  fr: Installez le tas en dehors des cacaoyers.
  text: Ƒo kɔa ɖe kokotiawo godo.
  status: draft
s9:
  fr: Coupez les coques saines en petits morceaux.
  text: Fli tsro nyuiawo wòanɔ kakɛ suesuewo.
  status: draft
s10:
  fr: "Écartez les cabosses pourries : leur maladie peut survivre dans le tas."
  text: "Ɖe kokotsetse ƒaƒãwo ɖa: woƒe dɔléle ate ŋu atsi agbe le kɔa me."
  status: draft
s11:
  fr: Mélangez deux paniers de coques avec un panier de fientes, les crottes de volaille.
  text: Tsaka tsro kusi eve kple koklomi kusi ɖeka.
  status: draft
s12:
  fr: Mouillez un peu, puis couvrez de feuilles de bananier.
  text: De tsii vie, eye nàtsyɔ akɔɖu ƒe aŋgbawo edzi.
  status: draft
s13:
  fr: Après une semaine, enfoncez un bâton au cœur du tas.
  text: Le kɔsiɖa ɖeka megbe la, tsɔ ati de kɔa ƒe titina.
  status: draft
s14:
  fr: S'il ressort chaud, le compost travaille bien.
  text: Ne èɖee eye wòxɔ dzo la, compost la le dɔ wɔm nyuie.
  status: draft
s15:
  fr: Retournez le tas toutes les 2 à 4 semaines.
  text: Trɔ kɔa kɔsiɖa 2 va ɖo 4 ɖe sia ɖe.
  status: draft
s16:
  fr: Comptez trois ou quatre mois en tout.
  text: Wo katã axɔ ɣleti etɔ̃ alo ene.
  status: draft
s17:
  fr: Le compost est mûr quand il est noir, froid, et s'émiette dans la main.
  text: Compost sɔa gbe ne enyɔ, efa, eye wòkakana le asi me.
  status: draft
s18:
  fr: Apportez le compost quand la terre est humide, au début des pluies.
  text: De compost la ne anyigba ƒo tsi, le tsidzaŋɔli ƒe gɔmedzedze.
  status: draft
s19:
  fr: Étalez-le en anneau autour de chaque arbre adulte.
  text: Kakae wòaƒo xlã ati tsitsi ɖe sia ɖe.
  status: draft
s20:
  fr: Restez entre 60 cm et 1 m du tronc, environ un pas.
  text: Na wòanɔ cm 60 va ɖo mita 1 tso atikpoa gbɔ, abe afɔɖeɖe ɖeka ene.
  status: draft
s21:
  fr: Recouvrez de feuilles mortes, sans piocher.
  text: Tsyɔ aŋgba ƒuƒuwo edzi, eye mègaku anyigbaa o.
  status: draft
s22:
  fr: Aux jeunes plants, donnez du compost mûr, car le fumier frais les brûle.
  text: De compost si sɔ gbe na ativiwo, elabena lãwo ƒe mi mumu fiãa wo.
  status: draft
s23:
  fr: L'engrais acheté vient en dernier.
  text: Aɖu si woƒlena lae nye mamlɛtɔ.
  status: draft
s24:
  fr: D'abord, désherbez, taillez et luttez contre les maladies.
  text: Gbã la, ŋlɔ gbe, ɖe atiawo ŋu, eye nàwɔ avu kple dɔlélewo.
  status: draft
s38:
  fr: L'engrais convient aux champs qui donnent déjà 500 à 600 kg de cacao par hectare.
  text: Aɖu nyo na agble siwo naa koko kg 500 va ɖo 600 le hectare ɖeka dzi xoxo.
  status: draft
s39:
  fr: Sur un quart d'hectare, c'est une récolte d'au moins deux gros sacs.
  text: Le hectare ƒe kuata dzi la, esia nye kotoku gã eve teti.
  status: draft
s25:
  fr: Demandez ensuite au conseiller si l'engrais vaut la peine, lequel prendre et combien.
  text: Emegbe bia aɖaŋuɖola la be aɖu aɖe vi hã, kae nàzã, kple agbɔsɔsɔ kae.
  status: draft
s26:
  fr: Ne mettez ni urée ni engrais du maïs sans son avis.
  text: Ne mèbiae o la, mègade urée alo bli ƒe aɖu o.
  status: draft
s27:
  fr: L'erreur, c'est d'emprunter pour mettre de l'engrais dans un champ mal entretenu.
  text: Vodadaa enye be woado ga atsɔ ade aɖu na agble si womelé be na o.
  status: draft
s28:
  fr: Des arbres malades, trop vieux ou trop à l'ombre en profitent peu.
  text: Meɖea vi boo na ati siwo lé dɔ, esiwo tsi akpa alo esiwo le vɔvɔli te akpa o.
  status: draft
s29:
  fr: Le gain n'est jamais sûr, mais la dette reste.
  text: Kakaɖedzi menɔa viɖea ŋu gbeɖe o, gake fea ya nɔa anyi.
  status: draft
s30:
  fr: Avant d'acheter, calculez combien de kilos de cacao paieront cet engrais.
  text: Hafi nàƒlee la, bu akɔnta le koko kilo nenie axe aɖu sia ƒe fe ŋu.
  status: draft
s31:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s32:
  fr: Laissez les feuilles mortes au sol.
  text: Gblẽ aŋgba ƒuƒuwo ɖe anyigba.
  status: draft
s33:
  fr: Faites du compost avec les coques saines.
  text: Tsɔ tsro nyuiwo wɔ compost.
  status: draft
s34:
  fr: Entretenez le champ avant de penser à l'engrais.
  text: Lé be na agblea hafi nàbu aɖu ŋu.
  status: draft
s35:
  fr: À la prochaine récolte, gardez les coques saines.
  text: Le nuŋeŋe si gbɔna me la, dzra tsro nyuiawo ɖo.
  status: draft
s36:
  fr: Montez un tas de compost et couvrez-le.
  text: Ƒo compost ƒe kɔ, eye nàtsyɔ nu edzi.
  status: draft
s37:
  fr: Une semaine après, faites l'essai du bâton.
  text: Le kɔsiɖa ɖeka megbe la, tsɔ ati doe kpɔ.
  status: draft
q1.prompt:
  fr: Les feuilles mortes couvrent le sol de votre cacaoyère. Qu'en faites-vous ?
  text: Aŋgba ƒuƒuwo tsyɔ anyigba dzi le wò kokogble me. Nu ka nàtsɔ wo awɔ?
  status: draft
q1.a:
  fr: Je les balaie dehors.
  text: Makplɔ wo ado goe.
  status: draft
q1.b:
  fr: Je les brûle en tas.
  text: Maƒo kɔ wo atɔ dzoe.
  status: draft
q1.c:
  fr: Je les laisse.
  text: Magblẽ wo ɖi.
  status: draft
q1.explanation:
  fr: En pourrissant, les feuilles nourrissent le sol gratuitement.
  text: Ne aŋgbawo ƒaƒã la, wonaa nuɖuɖu anyigba femaxee.
  status: draft
q2.prompt:
  fr: Vous montez un tas de compost. Que mélangez-vous aux fientes ?
  text: Èle compost ƒe kɔ ƒom. Nu ka nàtsaka kple koklomia?
  status: draft
q2.a:
  fr: Des cabosses pourries.
  text: Kokotsetse ƒaƒãwo.
  status: draft
q2.b:
  fr: Toutes les coques, sans trier.
  text: Tsroawo katã, tiatia manɔmee.
  status: draft
q2.c:
  fr: Des coques saines.
  text: Tsro nyuiwo.
  status: draft
q2.explanation:
  fr: La maladie des cabosses pourries peut survivre dans le tas.
  text: Kokotsetse ƒaƒãwo ƒe dɔléle ate ŋu atsi agbe le kɔa me.
  status: draft
q3.prompt:
  fr: Vous cherchez une place pour le compost. Où le mettez-vous ?
  text: Èle teƒe dim na compost la. Afi ka nàwɔe ɖo?
  status: draft
q3.a:
  fr: Contre un cacaoyer.
  text: Ɖe kokoti aɖe ŋu.
  status: draft
q3.b:
  fr: En dehors des cacaoyers.
  text: Ɖe kokotiawo godo.
  status: draft
q3.c:
  fr: Au milieu de la cacaoyère.
  text: Ɖe kokogblea titina.
  status: draft
q3.explanation:
  fr: Près des arbres, les coques peuvent apporter la pourriture aux cabosses.
  text: Ne tsroawo le atiawo gbɔ la, woate ŋu ana kokotsetsewo naƒaƒã.
  status: draft
q4.prompt:
  fr: Après une semaine, le bâton ressort chaud du tas. Que comprenez-vous ?
  text: Le kɔsiɖa ɖeka megbe la, ati si nèɖe le kɔa me xɔ dzo. Nu ka wòfia?
  status: draft
q4.a:
  fr: Le compost travaille bien.
  text: Compost la le dɔ wɔm nyuie.
  status: draft
q4.b:
  fr: Le compost est gâté.
  text: Compost la gblẽ.
  status: draft
q4.c:
  fr: Le compost est prêt.
  text: Compost la sɔ gbe.
  status: draft
q4.explanation:
  fr: Un tas qui chauffe se transforme. Il sera mûr une fois refroidi.
  text: Kɔ si xɔ dzo la le tɔtrɔm. Asɔ gbe ne efa.
  status: draft
q5.prompt:
  fr: Comment est un compost mûr ?
  text: Aleke compost si sɔ gbe nɔna?
  status: draft
q5.a:
  fr: Noir et froid.
  text: Enyɔna, eye wòfana.
  status: draft
q5.b:
  fr: Chaud et fumant.
  text: Exɔa dzo, eye wòtua dzudzɔ.
  status: draft
q5.c:
  fr: Plein de coques dures.
  text: Tsro sesẽwo yɔa eme.
  status: draft
q5.explanation:
  fr: Un tas encore chaud ou plein de coques dures n'a pas fini de mûrir.
  text: Kɔ si gale dzo alo esi me tsro sesẽwo yɔ la mesɔ gbe haɖe o.
  status: draft
q6.prompt:
  fr: Vous apportez du compost à un arbre. Comment le placez-vous ?
  text: Èle compost dem na ati aɖe. Aleke nàkɔe?
  status: draft
q6.a:
  fr: Comme ceci.
  text: Alea.
  status: draft
q6.b:
  fr: Comme ceci.
  text: Alea.
  status: draft
q6.c:
  fr: Comme ceci.
  text: Alea.
  status: draft
q6.explanation:
  fr: En anneau, le compost nourrit les racines tout autour de l'arbre.
  text: Ne compost ƒo xlã atia la, enaa nuɖuɖu keawo le go sia go me.
  status: draft
q7.prompt:
  fr: Votre champ est plein d'herbe et produit peu. Par quoi commencez-vous ?
  text: Gbe to ɖe wò agble me, eye metsena boo o. Nu ka nàtsɔ adze egɔme?
  status: draft
q7.a:
  fr: J'achète de l'engrais.
  text: Maƒle aɖu.
  status: draft
q7.b:
  fr: Je désherbe et je taille.
  text: Maŋlɔ gbe, eye maɖe atiawo ŋu.
  status: draft
q7.c:
  fr: Je mets le feu.
  text: Matɔ dzoe.
  status: draft
q7.explanation:
  fr: L'engrais profite peu à un champ mal entretenu.
  text: Aɖu meɖea vi boo na agble si womelé be na o.
  status: draft
q8.prompt:
  fr: Il vous reste de l'engrais du maïs. Que faites-vous pour le cacao ?
  text: Bli ƒe aɖu susɔ ɖe asiwò. Nu ka nàwɔ le kokoa gome?
  status: draft
q8.a:
  fr: Je l'étale partout.
  text: Makakae ɖe afi sia afi.
  status: draft
q8.b:
  fr: Je le donne aux jeunes plants.
  text: Madee na ativiawo.
  status: draft
q8.c:
  fr: Je demande au conseiller.
  text: Mabia aɖaŋuɖola la.
  status: draft
q8.explanation:
  fr: Le cacaoyer a d'autres besoins que le maïs.
  text: Nu siwo kokoti hiã la to vovo na bli tɔ.
  status: draft
q9.prompt:
  fr: Quand apporte-t-on le compost aux arbres ?
  text: Ɣekaɣi wodea compost na atiawo?
  status: draft
q9.a:
  fr: En plein harmattan.
  text: Le pepi ƒe titina.
  status: draft
q9.b:
  fr: Quand la terre est humide.
  text: Ne anyigba ƒo tsi.
  status: draft
q9.c:
  fr: Quand la terre est sèche.
  text: Ne anyigba ƒu.
  status: draft
q9.explanation:
  fr: L'eau fait descendre la nourriture vers les racines.
  text: Tsi kplɔa nuɖuɖua yia keawo gbɔ.
  status: draft
q10.prompt:
  fr: On vous propose de l'engrais à crédit. Que faites-vous d'abord ?
  text: Wobe yewoadzra aɖu na wò nàxe fea emegbe. Nu ka nàwɔ gbã?
  status: draft
q10.a:
  fr: J'en prends le plus possible.
  text: Maxɔ geɖe ale si mate ŋui.
  status: draft
q10.b:
  fr: Je calcule ce qu'il doit rapporter.
  text: Mabu akɔnta le viɖe si wòle be wòahe vɛ ŋu.
  status: draft
q10.c:
  fr: Je commande autant que mon voisin en a pris.
  text: Mabia agbɔsɔsɔ si nye aƒelika xɔ.
  status: draft
q10.explanation:
  fr: Le gain n'est jamais sûr, mais la dette reste.
  text: Kakaɖedzi menɔa viɖea ŋu gbeɖe o, gake fea ya nɔa anyi.
  status: draft
alt.tired:
  fr: Des sacs de cacao s'éloignent sur un tricycle, devant des cacaoyers aux feuilles pâles sur une terre nue.
  text: Tricycle tsɔ koko kotokuwo le dzodzom, le kokoti siwo ƒe aŋgbawo klu le anyigba ƒuƒlu dzi ŋgɔ.
  status: draft
alt.cycle:
  fr: Des flèches en cercle relient un cacaoyer au sol couvert de feuilles mortes, des coques vides, un tas de compost et un panier de compost noir.
  text: Aŋutrɔwo ƒo xlã tso kokoti si te aŋgba ƒuƒuwo le gbɔ yi tsro ƒuƒluwo, compost ƒe kɔ kple compost yibɔ kusi gbɔ.
  status: draft
alt.compost:
  fr: Deux paniers de coques hachées et un panier de fientes près d'une poule mènent à un tas couvert de feuilles de bananier, à l'écart des cacaoyers.
  text: Tsro siwo wofli kusi eve kple koklomi kusi ɖeka le koklo gbɔ yi kɔ si dzi wotsyɔ akɔɖu ƒe aŋgbawo gbɔ, le adzɔge tso kokotiawo gbɔ.
  status: draft
alt.stick:
  fr: Un tas de compost en coupe dégage de la vapeur, et une planteuse touche le bout du bâton qu'elle vient d'en retirer.
  text: Compost ƒe kɔ si me woɖe fia le dzudzɔ tum, eye nyɔnu agbledela aɖe ka asi ati si wòɖe le eme teti la nu.
  status: draft
alt.ring:
  fr: Le pied d'un cacaoyer vu de dessus, avec un anneau de compost noir marqué de 60 à 100 cm du tronc.
  text: Kokoti ƒe gɔme si wokpɔ tso dzi, eye compost yibɔ ƒo xlãe cm 60 va ɖo 100 tso atikpoa gbɔ.
  status: draft
alt.order:
  fr: Quatre étapes numérotées montrent l'herbe fauchée, un gourmand taillé, une cabosse brune retirée, puis un conseiller près d'un sac d'engrais.
  text: "Afɔɖeɖe ene siwo ŋu xexlẽmewo le: wolã gbe, wolã gourmand, woɖe kokotsetse kɔdzẽ ɖa, eye aɖaŋuɖola le aɖu kotoku gbɔ."
  status: draft
alt.spread-ring:
  fr: Un cacaoyer avec du compost en large anneau, à un pas du tronc.
  text: Kokoti si compost ƒo xlã keke, afɔɖeɖe ɖeka tso atikpoa gbɔ.
  status: draft
alt.spread-trunk:
  fr: Un cacaoyer avec du compost entassé contre le tronc.
  text: Kokoti si ƒe atikpo ŋu woƒo kɔ compost ɖo.
  status: draft
alt.spread-pile:
  fr: Un cacaoyer avec du compost en un seul tas, loin sur le côté.
  text: Kokoti kple compost ƒe kɔ ɖeka le adzɔge le eƒe axadzi.
  status: draft
alt.debt:
  fr: Un planteur verse un sac d'engrais sous des cacaoyers malades envahis d'herbe, tandis que des billets s'envolent, avec une croix.
  text: Agbledela aɖe le aɖu kotoku kɔm ɖe kokoti siwo lé dɔ le gbe me te, eye gagbalẽwo le dzodzom, kple atitsoga.
  status: draft
