title:
  fr: L'engrais NPK et l'urée
  text: Aɖu NPK kple urée
  status: draft
s1:
  fr: Vous avez payé l'engrais, mais votre riz reste pâle.
  text: Èxe fe ɖe aɖua ta, gake wò mɔlua ƒe amadede gafu kokoko.
  status: draft
s2:
  fr: L'eau l'a emporté, ou les herbes l'ont mangé.
  text: Tsi kplɔe dzoe, alo gbewo ɖui.
  status: draft
s3:
  fr: Il faut la bonne quantité, au bon moment.
  text: Ele be nàde agbɔsɔsɔ si sɔ, le ɣeyiɣi si sɔ dzi.
  status: draft
s4:
  fr: Bien utilisé, un sac d'urée peut donner jusqu'à 500 kg de paddy en plus.
  text: Ne wozã urée kotoku ɖeka nyuie la, ate ŋu ana paddy nadzi ɖe edzi va se ɖe kg 500.
  status: draft
s5:
  fr: Demandez d'abord à votre conseiller la dose de votre zone.
  text: Bia agbɔsɔsɔ si sɔ na wò nutoa wò aɖaŋuɖola gbã.
  status: draft
s6:
  fr: Sinon, comptez par hectare 4 sacs de NPK triple 15 et 2 sacs d'urée.
  text: Ne menye nenema o la, ɖo NPK triple 15 kotoku 4 kple urée kotoku 2 ɖi na hectare ɖeka.
  status: draft
s7:
  fr: Chaque sac pèse 50 kg.
  text: Kotoku ɖe sia ɖe kpe kg 50.
  status: draft
s8:
  fr: Le NPK est l'engrais du départ, en bas-fond, en irrigué et sur le plateau.
  text: NPK enye aɖu si wodena le gɔmedzedzea me, le bali me, le agble si me wokplɔa tsi yina me kple le anyigba kɔkɔ dzi.
  status: draft
s9:
  fr: Mettez-le au semis direct, ou dans les 4 jours après le repiquage.
  text: Dee ne èle nu ƒãm tẽe, alo le ŋkeke 4 siwo kplɔ mɔluviawo dodo ɖo me.
  status: draft
s10:
  fr: Il en faut 2 kg pour 100 m², un carré de 10 grands pas de côté.
  text: Ehiã kg 2 na m² 100, si nye teƒe dzogoe ene si ƒe axa ɖe sia ɖe nye afɔɖeɖe gã 10.
  status: draft
s33:
  fr: Pour un quart d'hectare, cela fait un sac.
  text: Na hectare ƒe kuata ɖeka la, enye kotoku ɖeka.
  status: draft
s11:
  fr: L'urée, l'engrais blanc, se donne en deux fois.
  text: Wodea urée, si nye aɖu ɣi la, zi eve.
  status: draft
s12:
  fr: Donnez la première moitié quand le riz multiplie ses tiges.
  text: De afã gbãtɔ ne mɔlua ƒe atiwo le dzidzim ɖe edzi.
  status: draft
s13:
  fr: C'est 2 à 3 semaines après le repiquage, ou 3 semaines après le semis direct.
  text: Ema nye kɔsiɖa 2 va ɖo 3 le mɔluviawo dodo megbe, alo kɔsiɖa 3 le esi nèƒã nu tẽe megbe.
  status: draft
s14:
  fr: Mettez 500 g pour 100 m², soit un sac par hectare.
  text: De g 500 na m² 100, si nye kotoku ɖeka na hectare ɖeka.
  status: draft
s15:
  fr: Environ 65 jours avant la récolte, fendez une grosse tige dans sa longueur.
  text: Abe ŋkeke 65 ene do ŋgɔ na nuŋeŋe la, dze mɔlua ƒe ati lolo ɖeka me le eƒe didime.
  status: draft
s16:
  fr: Pour un riz de 120 jours, c'est vers 55 jours après le semis.
  text: Na mɔlu si xɔa ŋkeke 120 la, enye abe ŋkeke 55 ene le esi nèƒãe megbe.
  status: draft
s34:
  fr: Pour un riz de plateau de 100 jours, c'est vers 35 jours après le semis.
  text: Na anyigba kɔkɔ dzi mɔlu si xɔa ŋkeke 100 la, enye abe ŋkeke 35 ene le esi nèƒãe megbe.
  status: draft
s17:
  fr: "Cherchez une minuscule plume blanche au-dessus du dernier nœud : c'est l'épi qui naît."
  text: "Di nu ɣi sue aɖe si le abe xe ƒe fu ene le atia ƒe nœud mamlɛtɔ tame: eyae nye mɔlua ƒe ta si le dzɔdzɔm."
  status: draft
s18:
  fr: Donnez alors la deuxième urée, encore 500 g pour 100 m².
  text: Ekema de urée evelia, g 500 bubu na m² 100.
  status: draft
s35:
  fr: Si vos deux apports d'urée tombent presque ensemble, demandez la dose au conseiller.
  text: Ne wò urée dede eveawo te ɖe wo nɔewo ŋu kpokploe la, bia agbɔsɔsɔa aɖaŋuɖola la.
  status: draft
s19:
  fr: Désherbez 2 jours avant l'urée, et baissez l'eau si elle est haute.
  text: Ŋlɔ gbe ŋkeke 2 do ŋgɔ na urée, eye nàɖe tsia dzi akpɔtɔ ne ekɔ.
  status: draft
s20:
  fr: Épandez quand les feuilles sont sèches, et gardez le casier fermé 3 à 5 jours.
  text: Hlẽe ne aŋgbawo ŋu ƒu, eye nàna casier la nanɔ tutu ŋkeke 3 va ɖo 5.
  status: draft
s21:
  fr: Sur le plateau, enterrez l'engrais en sol humide, près de la ligne, sans toucher les grains.
  text: Le anyigba kɔkɔ dzi la, ɖi aɖua ɖe anyigba si ƒo tsi me le flia gbɔ; megaka kuawo ŋu o.
  status: draft
s22:
  fr: Si le sol est sec ou qu'un orage arrive, attendez.
  text: Ne anyigba ƒu, alo tsi gã le dzadza ge la, lala.
  status: draft
s23:
  fr: L'erreur, c'est de jeter l'urée dans l'eau qui coule, ou parmi les herbes.
  text: Vodadaa enye be woahlẽ urée ɖe tsi si le sisim me, alo ɖe gbewo dome.
  status: draft
s24:
  fr: N'en donnez pas à un riz vert foncé, taché, ou dont les épis sont sortis.
  text: Mègadee na mɔlu si le gbemu nyɔ, esi ŋu ɖiƒoƒo le, alo esi ƒe tawo do xoxo o.
  status: draft
s25:
  fr: Si l'argent manque, nourrissez d'abord vos casiers les mieux entretenus.
  text: Ne ga mesu o la, de aɖu wò casier siwo nèlé be na wu la gbã.
  status: draft
s26:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s27:
  fr: Donnez le NPK au départ.
  text: De NPK le gɔmedzedzea me.
  status: draft
s28:
  fr: Donnez l'urée quand les tiges se multiplient, puis quand l'épi naît.
  text: De urée ne atiawo le dzidzim ɖe edzi, eye emegbe ne mɔlua ƒe ta le dzɔdzɔm.
  status: draft
s29:
  fr: Désherbez et fermez le casier avant d'épandre.
  text: Ŋlɔ gbe, eye nàtu casier la hafi nàhlẽ aɖua.
  status: draft
s30:
  fr: Mesurez votre parcelle, puis calculez vos trois apports.
  text: Dzidze wò agblea, eye nàbu wò aɖu dede etɔ̃awo ƒe akɔnta.
  status: draft
s31:
  fr: Pesez 500 g d'urée dans une boîte et marquez le niveau.
  text: Da urée g 500 le nugoe me, eye nàde dzesi afi si wòse ɖo.
  status: draft
s32:
  fr: Gardez cette boîte loin de la cuisine et des enfants, et lavez-vous les mains.
  text: Da nugoe sia ɖe adzɔge tso dzodoƒe kple ɖeviwo gbɔ, eye nàklɔ asi.
  status: draft
q1.prompt:
  fr: Vous avez repiqué hier. Quel engrais donnez-vous maintenant ?
  text: Èdo mɔluviawo etsɔ si va yi. Aɖu kae nàde fifia?
  status: draft
q1.a:
  fr: Toute l'urée.
  text: Urée la katã.
  status: draft
q1.b:
  fr: Le NPK.
  text: NPK la.
  status: draft
q1.c:
  fr: Aucun avant un mois.
  text: Nyemade ɖeke hafi ɣleti ɖeka nade o.
  status: draft
q1.explanation:
  fr: Le jeune riz a besoin du NPK dès le départ, pour faire ses racines.
  text: Mɔlu fɛ̃ hiã NPK tso gɔmedzedzea me, be wòaƒo ke.
  status: draft
q2.prompt:
  fr: Vous fendez trois tiges. Laquelle annonce le moment de la deuxième urée ?
  text: Èdze ati etɔ̃ me. Kae fia be urée evelia ƒe ɣeyiɣi de?
  status: draft
q2.a:
  fr: Cette tige.
  text: Ati sia.
  status: draft
q2.b:
  fr: Cette tige.
  text: Ati sia.
  status: draft
q2.c:
  fr: Cette tige.
  text: Ati sia.
  status: draft
q2.explanation:
  fr: La minuscule plume blanche est l'épi qui naît. Nourrissez-le maintenant.
  text: Nu ɣi sue si le abe xe ƒe fu ene lae nye mɔlua ƒe ta si le dzɔdzɔm. Na nuɖuɖui fifia.
  status: draft
q3.prompt:
  fr: C'est le moment de l'urée, mais le champ est plein d'herbes. Que faites-vous ?
  text: Urée ƒe ɣeyiɣi de, gake gbe yɔ agblea me. Nu ka nàwɔ?
  status: draft
q3.a:
  fr: Je donne l'urée d'abord.
  text: Made urée gbã.
  status: draft
q3.b:
  fr: Je mets davantage d'urée.
  text: Made urée geɖe wu.
  status: draft
q3.c:
  fr: Je désherbe, puis je donne l'urée.
  text: Maŋlɔ gbe, emegbe made urée.
  status: draft
q3.explanation:
  fr: Sans désherbage, votre urée nourrit les herbes.
  text: Ne mèŋlɔ gbe o la, gbewoe aɖu wò urée.
  status: draft
q4.prompt:
  fr: Vous allez épandre l'urée, et un gros orage arrive. Que faites-vous ?
  text: Èle urée hlẽ ge, eye tsi gã aɖe le dzadza ge. Nu ka nàwɔ?
  status: draft
q4.a:
  fr: J'attends un jour plus calme.
  text: Malala ŋkeke si dzi yame afa wu.
  status: draft
q4.b:
  fr: J'épands très vite.
  text: Mahlẽe kabakaba.
  status: draft
q4.c:
  fr: J'épands, puis j'ouvre la diguette.
  text: Mahlẽe, eye maʋu diguette la.
  status: draft
q4.explanation:
  fr: L'eau de l'orage emporterait votre urée hors du champ.
  text: Tsi gã la akplɔ wò urée adzoe le agblea me.
  status: draft
q5.prompt:
  fr: Vous donnez l'engrais à votre riz de plateau. Où le placez-vous ?
  text: Èle aɖu dem na wò anyigba kɔkɔ dzi mɔlu. Afi ka nàdee?
  status: draft
q5.a:
  fr: Sous la terre, à côté de la ligne.
  text: Tome, le flia xa.
  status: draft
q5.b:
  fr: Contre les grains.
  text: Kuawo ŋu tututu.
  status: draft
q5.c:
  fr: Sur les feuilles mouillées.
  text: Aŋgba siwo ƒo tsi dzi.
  status: draft
q5.explanation:
  fr: Enterré en sol humide, l'engrais nourrit le riz sans le brûler.
  text: Ne woɖi aɖua ɖe anyigba si ƒo tsi me la, enaa nuɖuɖu mɔlua, eye mefianɛ o.
  status: draft
q6.prompt:
  fr: Comment donnez-vous l'urée pendant la campagne ?
  text: Aleke nàde urée le agbledeɣia me?
  status: draft
q6.a:
  fr: Toute au semis.
  text: Wo katã ne mele nu ƒãm.
  status: draft
q6.b:
  fr: En deux fois.
  text: Zi eve.
  status: draft
q6.c:
  fr: Toute à la floraison.
  text: Wo katã ne mɔlua le se ƒom.
  status: draft
q6.explanation:
  fr: Une moitié nourrit les nouvelles tiges, et l'autre nourrit l'épi qui naît.
  text: Afã ɖeka naa nuɖuɖu ati yeyeawo, eye evelia naa nuɖuɖu ta si le dzɔdzɔm.
  status: draft
q7.prompt:
  fr: Votre riz est vert foncé après ses deux apports. Que faites-vous de l'urée restante ?
  text: Wò mɔlua le gbemu nyɔ le urée dede eveawo megbe. Nu ka nàtsɔ urée si susɔ awɔ?
  status: draft
q7.a:
  fr: Je l'épands aussi.
  text: Mahlẽ eya hã.
  status: draft
q7.b:
  fr: Je la donne à la sortie des épis.
  text: Madee ne mɔlua ƒe tawo le dodom.
  status: draft
q7.c:
  fr: Je la garde au magasin.
  text: Madzrae ɖo ɖe agbaxɔ me.
  status: draft
q7.explanation:
  fr: Un riz vert foncé a assez d'urée. En rajouter gaspille votre argent.
  text: Urée su mɔlu si le gbemu nyɔ la. Ne ègade ɖe kpee la, ègblẽ wò ga dzodzro.
  status: draft
q8.prompt:
  fr: Vous avez de l'engrais pour la moitié du champ. Quels casiers servez-vous ?
  text: Aɖu si le asiwò la sɔ na agblea ƒe afã. Casier kawoe nàdee na?
  status: draft
q8.a:
  fr: Ceux qui sont le mieux entretenus.
  text: Esiwo wolé be na wu.
  status: draft
q8.b:
  fr: Ceux que l'eau traverse.
  text: Esiwo me tsi sina tona.
  status: draft
q8.c:
  fr: Ceux qui ont le plus d'herbes.
  text: Esiwo me gbe bɔ ɖo wu.
  status: draft
q8.explanation:
  fr: L'engrais rapporte le plus dans un casier propre qui garde son eau.
  text: Aɖu ɖea vi wu le casier si me kɔ, si léa eƒe tsi ɖe te la me.
  status: draft
q9.prompt:
  fr: Que faites-vous du casier juste après l'urée ?
  text: Nu ka nàwɔ kple casier la ne ède urée vɔ teti?
  status: draft
q9.a:
  fr: Je le vide complètement.
  text: Maɖe tsia katã le eme.
  status: draft
q9.b:
  fr: J'y fais couler de l'eau fraîche.
  text: Mana tsi yeye nasi ato eme.
  status: draft
q9.c:
  fr: Je le garde fermé.
  text: Mana wòanɔ tutu.
  status: draft
q9.explanation:
  fr: L'urée fond dans l'eau. Si l'eau sort, l'urée part avec elle.
  text: Urée lolõna le tsi me. Ne tsia do la, urée hã dzona kplii.
  status: draft
q10.prompt:
  fr: Qui vous donne la bonne dose d'engrais pour votre zone ?
  text: Ame kae agblɔ aɖu ƒe agbɔsɔsɔ si sɔ na wò nutoa na wò?
  status: draft
q10.a:
  fr: Le vendeur du marché.
  text: Asime nudzrala.
  status: draft
q10.b:
  fr: Un cultivateur d'une autre région.
  text: Agbledela si tso nuto bubu me.
  status: draft
q10.c:
  fr: Le conseiller agricole.
  text: Agbledede ŋuti aɖaŋuɖola.
  status: draft
q10.explanation:
  fr: Les sols changent d'une zone à l'autre. Le conseil local passe en premier.
  text: Anyigba toa vovo tso nuto yi nuto. Wò nutoa me ƒe aɖaŋuɖoɖoe le vevie gbã.
  status: draft
alt.washed-away:
  fr: Des granulés blancs partent avec l'eau par une diguette ouverte, devant un riz pâle envahi d'herbes.
  text: Aɖu ku ɣiwo le dzodzom kple tsi to diguette si ʋu me, le mɔlu si fu, si me gbe yɔ la ŋgɔ.
  status: draft
alt.bags:
  fr: Quatre sacs marqués 15-15-15 avec des granulés gris et deux sacs marqués 46 avec des granulés blancs, devant un champ marqué 1 ha.
  text: Kotoku ene siwo ŋu woŋlɔ 15-15-15 ɖo kple aɖu si le abe dzofi ene, kple kotoku eve siwo ŋu woŋlɔ 46 ɖo kple aɖu ɣi, le agble ha 1 ŋgɔ.
  status: draft
alt.three-doses:
  fr: Trois stades du riz sur 100 m², le plant repiqué avec 2 kg de granulés gris, puis la jeune touffe et la grande touffe avec chacune 500 g de granulés blancs.
  text: "Mɔlu ƒe tsitsi ƒe akpa etɔ̃ le m² 100 dzi: mɔluvi si wodo kple aɖu si le abe dzofi ene kg 2, emegbe touffe fɛ̃ kple touffe gã, ɖe sia ɖe kple aɖu ɣi g 500."
  status: draft
alt.split-stem:
  fr: Une tige de riz fendue et agrandie, avec une minuscule pointe blanche et plumeuse au-dessus du dernier nœud.
  text: Mɔlu ƒe ati si me wodze heɖe fia wòlolo, kple nu ɣi sue si le abe xe ƒe fu ene le nœud mamlɛtɔ tame.
  status: draft
alt.closed-basin:
  fr: À gauche, un cultivateur épand l'urée dans un casier propre et fermé, et à droite, l'engrais est enterré à côté d'une ligne de riz de plateau.
  text: Le miãme la, agbledela le urée hlẽm ɖe casier si me kɔ, si wotu la me; le ɖusime la, woɖi aɖu ɖe anyigba kɔkɔ dzi mɔlu ƒe fli xa.
  status: draft
alt.measure-tin:
  fr: Une boîte remplie d'urée jusqu'à un trait, sur une balance qui affiche 500 g.
  text: Nugoe si me urée yɔ va se ɖe fli aɖe gbɔ, le nudanu si fia g 500 dzi.
  status: draft
alt.stem-empty:
  fr: Une tige fendue, toute verte à l'intérieur, sans rien au-dessus du nœud.
  text: Ati si me wodze; eme katã le gbemu, eye naneke mele nœud la tame o.
  status: draft
alt.stem-tip:
  fr: Une tige fendue, avec une minuscule plume blanche au-dessus du dernier nœud.
  text: Ati si me wodze, kple nu ɣi sue si le abe xe ƒe fu ene le nœud mamlɛtɔ tame.
  status: draft
alt.stem-headed:
  fr: Une tige fendue, surmontée d'un grand épi déjà sorti.
  text: Ati si me wodze, eye mɔlu ƒe ta gã si do xoxo le etame.
  status: draft
alt.npk-start:
  fr: Une cultivatrice épand des granulés gris sur un casier tout juste repiqué, coté 10 m sur 10 m, avec un seau marqué 2 kg et un sac marqué 15-15-15.
  text: Nyɔnu agbledela le aɖu si le abe dzofi ene hlẽm ɖe casier si me wodo mɔluviwo ɖo teti, si nye mita 10 kple mita 10 me, kple tɔkpɔ kg 2 kple kotoku si ŋu woŋlɔ 15-15-15 ɖo.
  status: draft
alt.first-urea:
  fr: Une jeune touffe de riz qui sort de nouvelles tiges à sa base, près d'une boîte de granulés blancs marquée 500 g et d'un carré marqué 100 m².
  text: Mɔlu touffe fɛ̃ si le ati yeyewo tom le egɔme, le aɖu ɣi ƒe nugoe g 500 kple teƒe dzogoe ene m² 100 gbɔ.
  status: draft
alt.wasted-urea:
  fr: Une boîte d'urée barrée d'une croix au-dessus de trois scènes, une eau qui coule, un riz envahi d'herbes et un riz vert foncé.
  text: "Urée ƒe nugoe si dzi wota atitsoga ɖo le nɔnɔmetata etɔ̃ tame: tsi si le sisim, mɔlu si me gbe yɔ kple mɔlu si le gbemu nyɔ."
  status: draft
