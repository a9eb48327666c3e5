title:
  fr: Labour, diguettes et planage
  text: Anyigba ŋɔŋlɔ, diguette-wo kple anyigba wɔwɔ gbadzaa
  status: draft
s1:
  fr: La pluie tombe, traverse votre bas-fond et s'en va.
  text: Tsi dzana, toa wò balia me, eye wòdzona.
  status: draft
s2:
  fr: Elle emporte la bonne terre et l'engrais.
  text: Ekplɔa anyi nyuia kple aɖua dzona.
  status: draft
s3:
  fr: Quelques jours après, votre riz a déjà soif.
  text: Le ŋkeke ʋɛ aɖewo megbe la, tsikɔ wua wò mɔlua xoxo.
  status: draft
s4:
  fr: Une diguette est un petit mur de terre qui retient l'eau.
  text: Diguette enye gli sue si wotsɔ anyi ɖo, si léa tsi ɖe te.
  status: draft
s5:
  fr: Les diguettes découpent le champ en bassins, appelés casiers.
  text: Diguette-awo maa agblea ɖe akpa siwo me tsi xana ɖo me; woyɔa wo be casier.
  status: draft
s6:
  fr: Dans les Savanes, des bas-fonds ainsi aménagés ont donné environ deux fois plus de sacs.
  text: Le Savanes nutome la, bali siwo wodzra ɖo alea na kotoku siwo ade tsãtɔ ƒe teƒe eve.
  status: draft
s7:
  fr: Avant de creuser, entendez-vous avec le propriétaire et les voisins.
  text: Hafi nàku anyigba la, lɔ̃ ɖe edzi kple anyigbatɔa kple aƒelikawo.
  status: draft
s8:
  fr: En bas-fond et en irrigué, tracez les diguettes en travers de la pente.
  text: Le bali me kple agble si me wokplɔa tsi yina me la, ta diguette-awo woatso aga la me.
  status: draft
s35:
  fr: Plus la pente est forte, plus vos casiers doivent être petits.
  text: Zi ale si aga la ɖiɖi wu la, nenemae wòle be wò casier-wo nanɔ sue wu.
  status: draft
s9:
  fr: Montez les diguettes à mi-mollet, soit 20 à 30 cm, en tassant bien la terre.
  text: Na diguette-awo nakɔ aɖo afɔkpodzui kple klo dome, si nye cm 20 va ɖo 30, eye nàte anyia ɖo nyuie.
  status: draft
s10:
  fr: Donnez-leur au plus 50 cm de large, soit un demi-pas.
  text: Mègana woakeke wu cm 50 o, si nye afɔɖeɖe afã.
  status: draft
s11:
  fr: Pour l'eau en trop, laissez une encoche, une petite ouverture dans la diguette.
  text: Le tsi si sɔ gbɔ akpa ta la, gblẽ encoche, si nye mɔ sue aɖe, ɖe diguette la me.
  status: draft
s36:
  fr: Placez-la à 5 cm du sol, soit trois doigts.
  text: Wɔe wòakɔ cm 5 tso anyigba, si nye asibidɛ etɔ̃.
  status: draft
s37:
  fr: Remontez-la quand le riz grandit.
  text: Kɔe ɖe dzi ne mɔlua le tsitsim.
  status: draft
s12:
  fr: Si les crues sont fortes, tracez un fossé avec votre conseiller.
  text: Ne tsiɖɔɖɔ nu sẽna la, wò kple wò aɖaŋuɖola mita tsimɔ aɖe.
  status: draft
s13:
  fr: Labourez 3 à 4 semaines avant de planter, pour laisser pourrir les herbes enfouies.
  text: Ŋlɔ anyigba kɔsiɖa 3 va ɖo 4 hafi nàdo mɔlu, ale be gbe siwo nèɖi la naƒaƒã.
  status: draft
s14:
  fr: Descendez à 10 ou 15 cm, presque la longueur de la main.
  text: Na wòade to cm 10 alo 15, si nye asi ƒe didime kloe.
  status: draft
s15:
  fr: En bas-fond et en irrigué, mouillez ensuite le casier et écrasez les mottes en boue.
  text: Emegbe, le bali me kple agble si me wokplɔa tsi yina me la, de tsi casier la me, eye nàgbã anyikɔawo woazu ba.
  status: draft
s16:
  fr: Faites-le deux fois, à une semaine d'écart.
  text: Wɔe zi eve, kɔsiɖa ɖeka nanɔ wo dome.
  status: draft
s17:
  fr: Planer, c'est rendre le casier bien plat.
  text: Planer gɔmee nye be woana casier la nanɔ gbadzaa nyuie.
  status: draft
s18:
  fr: Faites entrer 2 à 5 cm d'eau, au plus trois doigts.
  text: Na tsi cm 2 va ɖo 5 nage ɖe eme; megawu asibidɛ etɔ̃ o.
  status: draft
s19:
  fr: Avec une planche, tirez la boue des bosses vers les creux.
  text: Tsɔ ʋuƒo he ba tso teƒe kɔkɔawo yi ʋeawo me.
  status: draft
s34:
  fr: Laissez de la bonne terre sur les bosses, sans racler jusqu'au sol dur.
  text: Gblẽ anyi nyui ɖe teƒe kɔkɔawo; mègakui va ɖo anyigba sesẽa gbɔ o.
  status: draft
s20:
  fr: C'est fini quand la même eau mince couvre tout le sol.
  text: Dɔa wu enu ne tsi sue aɖe tsyɔ anyigba bliboa dzi sɔsɔe.
  status: draft
s21:
  fr: Sur le plateau, ne faites pas de boue.
  text: Le anyigba kɔkɔ dzi la, mègawɔ ba o.
  status: draft
s22:
  fr: Labourez en travers de la pente, pour freiner l'eau.
  text: Ŋlɔ anyigba wòatso aga la me, be wòaɖe tsi ƒe du dzi akpɔtɔ.
  status: draft
s23:
  fr: Cassez ensuite les mottes avant de semer.
  text: Emegbe gbã anyikɔawo hafi nàƒã nu.
  status: draft
s24:
  fr: L'erreur, c'est de monter les diguettes avec des herbes et de la terre molle.
  text: Vodadaa enye be woatsɔ gbe kple anyi bɔbɔe aɖo diguette-awo.
  status: draft
s25:
  fr: Sans tassement ni encoche, le premier orage les emporte.
  text: Ne womete wo ɖo o, eye encoche meli o la, tsi gã gbãtɔ kplɔa wo dzona.
  status: draft
s26:
  fr: Piétinez chaque couche de terre.
  text: Tu afɔ anyi ƒe ɖoɖo ɖe sia ɖe dzi.
  status: draft
s27:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s28:
  fr: Tassez vos diguettes et laissez une sortie pour l'eau.
  text: Te wò diguette-wo ɖo, eye nàgblẽ mɔ ɖi na tsi be wòado.
  status: draft
s29:
  fr: Labourez 3 à 4 semaines avant de planter.
  text: Ŋlɔ anyigba kɔsiɖa 3 va ɖo 4 hafi nàdo mɔlu.
  status: draft
s30:
  fr: Rendez chaque casier bien plat.
  text: Na casier ɖe sia ɖe nanɔ gbadzaa nyuie.
  status: draft
s31:
  fr: Cette semaine, faites entrer un peu d'eau dans un casier.
  text: Le kɔsiɖa sia me la, na tsi vi aɖe nage ɖe casier ɖeka me.
  status: draft
s32:
  fr: Marquez les bosses avec des bâtons, puis aplanissez-les.
  text: Tsɔ atiwo de dzesi teƒe kɔkɔawo, eye nàna woanɔ gbadzaa.
  status: draft
s33:
  fr: Sur le plateau, alignez des piquets en travers de la pente.
  text: Le anyigba kɔkɔ dzi la, tu piquet-wo ɖe fli me woatso aga la me.
  status: draft
q1.prompt:
  fr: Vous voulez planter dans un mois. Quand labourez-vous ?
  text: Èdi be yeado mɔlu le ɣleti ɖeka megbe. Ɣekaɣi nàŋlɔ anyigba?
  status: draft
q1.a:
  fr: Cette semaine.
  text: Le kɔsiɖa sia me.
  status: draft
q1.b:
  fr: La veille de planter.
  text: Ŋkeke ɖeka hafi madoe.
  status: draft
q1.c:
  fr: Le matin où je plante.
  text: Le gbe si madoe ƒe ŋdi.
  status: draft
q1.explanation:
  fr: Les herbes enfouies ont besoin de 3 à 4 semaines pour pourrir.
  text: Gbe siwo woɖi la hiã kɔsiɖa 3 va ɖo 4 hafi aƒaƒã.
  status: draft
q2.prompt:
  fr: Vous avez mis l'eau dans trois casiers. Lequel est prêt à planter ?
  text: Ède tsi casier etɔ̃ me. Kae sɔ gbe be woado mɔlu ɖe eme?
  status: draft
q2.a:
  fr: Ce casier.
  text: Casier sia.
  status: draft
q2.b:
  fr: Ce casier.
  text: Casier sia.
  status: draft
q2.c:
  fr: Ce casier.
  text: Casier sia.
  status: draft
q2.explanation:
  fr: Dans un casier bien plané, l'eau a partout la même hauteur.
  text: Le casier si le gbadzaa nyuie me la, tsia ƒe kɔkɔme sɔna le afi sia afi.
  status: draft
q3.prompt:
  fr: Votre bas-fond descend doucement. Comment tracez-vous les diguettes ?
  text: Wò balia ɖiɖi blewuu. Aleke nàta diguette-awo?
  status: draft
q3.a:
  fr: Dans le sens de la pente.
  text: Woadze aga la yome ayi anyi.
  status: draft
q3.b:
  fr: En travers de la pente.
  text: Woatso aga la me.
  status: draft
q3.c:
  fr: Seulement aux limites du champ.
  text: Ɖe agblea ƒe liƒowo dzi ko.
  status: draft
q3.explanation:
  fr: En travers de la pente, la diguette arrête l'eau qui descend.
  text: Ne diguette la tso aga la me la, exea mɔ na tsi si le ɖiɖim.
  status: draft
q4.prompt:
  fr: À chaque orage, l'eau déborde et casse votre diguette. Que faites-vous ?
  text: Ɣesiaɣi si tsi gã dza la, tsia gbagbana hegbãa wò diguette la. Nu ka nàwɔ?
  status: draft
q4.a:
  fr: Je bouche toutes les sorties.
  text: Maxe mɔawo katã.
  status: draft
q4.b:
  fr: Je pose des herbes dessus.
  text: Mada gbe ɖe edzi.
  status: draft
q4.c:
  fr: J'ouvre une encoche pour l'eau en trop.
  text: Maʋu encoche na tsi si sɔ gbɔ akpa.
  status: draft
q4.explanation:
  fr: L'encoche laisse partir l'eau en trop sans casser la diguette.
  text: Encoche la nana tsi si sɔ gbɔ akpa dzona, eye megbãa diguette la o.
  status: draft
q5.prompt:
  fr: Vous venez de labourer votre champ de plateau. Que faites-vous ensuite ?
  text: Èŋlɔ wò agble si le anyigba kɔkɔ dzi vɔ teti. Nu ka nàwɔ akplɔe ɖo?
  status: draft
q5.a:
  fr: Je casse les mottes.
  text: Magbã anyikɔawo.
  status: draft
q5.b:
  fr: Je mets la terre en boue.
  text: Mana anyia nazu ba.
  status: draft
q5.c:
  fr: Je creuse des rigoles vers le bas.
  text: Maku tsimɔwo woayi anyi.
  status: draft
q5.explanation:
  fr: Sur le plateau, la boue durcirait en séchant. Le riz lève mieux en terre fine.
  text: Le anyigba kɔkɔ dzi la, ba asẽ ne eƒu. Mɔlu miena nyuie wu le anyi si tu memie me.
  status: draft
q6.prompt:
  fr: Une bosse de terre sort de l'eau dans votre casier. Que faites-vous ?
  text: Anyigba ƒe teƒe kɔkɔ aɖe do le tsia me le wò casier me. Nu ka nàwɔ?
  status: draft
q6.a:
  fr: J'ajoute beaucoup d'eau.
  text: Made tsi geɖe akpee.
  status: draft
q6.b:
  fr: Je plante dessus.
  text: Mado mɔlu ɖe edzi.
  status: draft
q6.c:
  fr: Je tire sa boue vers les creux.
  text: Mahe eƒe ba ayi ʋeawo me.
  status: draft
q6.explanation:
  fr: Une fois le sol plat, chaque plant reçoit la même eau.
  text: Ne anyigba le gbadzaa la, mɔluvi ɖe sia ɖe kpɔa tsi sɔsɔe.
  status: draft
q7.prompt:
  fr: Jusqu'où monte une bonne diguette de casier ?
  text: Afi kae casier ƒe diguette nyui kɔna ɖona?
  status: draft
q7.a:
  fr: Jusqu'à la hanche.
  text: Eɖoa ali.
  status: draft
q7.b:
  fr: Jusqu'au milieu du mollet.
  text: Eɖoa afɔkpodzui kple klo dome.
  status: draft
q7.c:
  fr: Juste en dessous de la cheville.
  text: Meɖoa afɔkpodzui tututu o.
  status: draft
q7.explanation:
  fr: Une diguette de 20 à 30 cm suffit pour garder l'eau du casier.
  text: Diguette si kɔ cm 20 va ɖo 30 sɔ be wòalé casier la me tsi ɖe te.
  status: draft
q8.prompt:
  fr: Vous montez une nouvelle diguette. Qu'utilisez-vous ?
  text: Èle diguette yeye ɖom. Nu ka nàzã?
  status: draft
q8.a:
  fr: De la terre tassée couche par couche.
  text: Anyi si ƒe ɖoɖo ɖe sia ɖe mate ɖo.
  status: draft
q8.b:
  fr: Des herbes couvertes de boue.
  text: Gbe siwo dzi wotsyɔ ba.
  status: draft
q8.c:
  fr: De la terre laissée molle.
  text: Anyi si wogblẽ ɖi bɔbɔe.
  status: draft
q8.explanation:
  fr: Seule une terre bien tassée résiste à l'orage.
  text: Anyi si wote ɖo nyuie koe nɔa te ɖe tsi gã nu.
  status: draft
q9.prompt:
  fr: À quoi servent surtout les diguettes ?
  text: Nu kae nye diguette-wo ƒe dɔ vevitɔ?
  status: draft
q9.a:
  fr: À retenir l'eau.
  text: Be woalé tsi ɖe te.
  status: draft
q9.b:
  fr: À marquer les limites.
  text: Be woade dzesi liƒowo.
  status: draft
q9.c:
  fr: À entasser les herbes.
  text: Be woaƒo gbewo ƒu ɖe wo dzi.
  status: draft
q9.explanation:
  fr: En gardant l'eau, elles peuvent doubler le nombre de sacs.
  text: Esi woléa tsi ɖe te ta la, woate ŋu ana kotokuawo nadzi ɖe edzi teƒe eve.
  status: draft
q10.prompt:
  fr: On vous prête un bas-fond, et vous voulez des diguettes. Par quoi commencez-vous ?
  text: Ame aɖe do bali na wò, eye nèdi be yeaɖo diguette-wo. Nu ka nàwɔ gbã?
  status: draft
q10.a:
  fr: Je creuse tout de suite.
  text: Maku anyigba enumake.
  status: draft
q10.b:
  fr: Je parle au propriétaire et aux voisins.
  text: Maƒo nu kple anyigbatɔa kple aƒelikawo.
  status: draft
q10.c:
  fr: Je détourne vers moi toute l'eau du ruisseau.
  text: Matrɔ tɔʋua me tsi katã ɖe gbɔnye.
  status: draft
q10.explanation:
  fr: La terre et l'eau se partagent. Un accord protège votre travail.
  text: Anyigba kple tsi nye nu siwo womana. Nubabla kpɔa wò dɔa ta.
  status: draft
alt.runoff:
  fr: Une rizière en pente sans diguettes, où l'eau de pluie file vers le bas en emportant la terre.
  text: Mɔlugble si le aga dzi, diguette mele eme o; tsi le sisim yi anyi hele anyia kplɔm dzoe.
  status: draft
alt.basins:
  fr: Une vallée vue d'en haut, découpée en casiers par des diguettes en travers de la pente, avec un fossé au milieu.
  text: Bali si wokpɔ tso dzi; diguette siwo tso aga la me mae ɖe casier-wo me, eye tsimɔ le etitina.
  status: draft
alt.bund:
  fr: Une diguette tassée vue en coupe près d'une jambe, cotée 20 à 30 cm de haut et 50 cm de large, avec une encoche où sort l'eau.
  text: "Diguette si wote ɖo, si me woɖe fia le afɔ gbɔ: ekɔ cm 20 va ɖo 30, keke cm 50, eye tsi le dodom le eƒe encoche me."
  status: draft
alt.ploughing:
  fr: Un cultivateur enfouit des herbes à la daba, le sol vu en coupe et coté 10 à 15 cm près d'une main.
  text: Agbledela le gbewo ɖim kple kodzoe; woɖe anyigba me fia, eye woŋlɔ cm 10 va ɖo 15 ɖe asi gbɔ.
  status: draft
alt.plank:
  fr: Deux personnes en bottes tirent une planche dans un casier boueux, d'une bosse vers un creux.
  text: Ame eve siwo do bottes le ʋuƒo hem le casier si me ba le me, tso teƒe kɔkɔ yi ʋe me.
  status: draft
alt.contour:
  fr: Un coteau aux lignes tracées en travers de la pente, avec une coche, et un coteau raviné aux lignes descendantes, avec une croix.
  text: Togbɛ si ƒe fliwo tso aga la me, kple dzesi nyui, kple togbɛ si tsi ɖe ʋe ɖo, si ƒe fliwo yi anyi, kple atitsoga.
  status: draft
alt.basin-humps:
  fr: Un casier en coupe, avec des bosses de terre qui sortent de l'eau.
  text: "Casier si me woɖe fia: anyigba ƒe teƒe kɔkɔwo do le tsia me."
  status: draft
alt.basin-tilted:
  fr: Un casier en coupe, au fond penché, sec d'un côté et plein d'eau de l'autre.
  text: "Casier si me woɖe fia: egɔme ɖiɖi, akpa ɖeka ƒu, eye tsi yɔ akpa evelia."
  status: draft
alt.basin-flat:
  fr: Un casier en coupe, au fond plat, couvert partout de la même eau mince.
  text: "Casier si me woɖe fia: egɔme le gbadzaa, eye tsi sue aɖe tsyɔ afi sia afi sɔsɔe."
  status: draft
alt.broken-bund:
  fr: Sous l'orage, une diguette de terre molle et d'herbes cède, avec une croix, à côté d'un cultivateur qui piétine une diguette solide, avec une coche.
  text: Le tsi gã me la, diguette si wotsɔ anyi bɔbɔe kple gbe ɖo le gbagbãm, kple atitsoga; le exa la, agbledela le afɔ tum diguette sesẽ dzi, kple dzesi nyui.
  status: draft
