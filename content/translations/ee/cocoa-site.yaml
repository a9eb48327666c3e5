title:
  fr: Choisir le terrain
  text: Anyigba tiatia
  status: draft
s1:
  fr: Un terrain peut être beau dessus et mauvais dessous.
  text: Anyigba aɖe dzi ate ŋu anya kpɔ, evɔ ete manyo o.
  status: draft
s2:
  fr: "Le cacaoyer a une grande racine qui descend tout droit : c'est le pivot."
  text: "Ke gã aɖe le kokoti ŋu si yia tome tẽe: eyae woyɔna be pivot."
  status: draft
s3:
  fr: Si le pivot rencontre la pierre, l'arbre meurt de soif en saison sèche.
  text: Ne ke gã sia do go kpe la, tsikɔ wua atia wòkuna le dzomeŋɔli.
  status: draft
s4:
  fr: Une cacaoyère, c'est votre champ de cacao pour 25 à 30 ans.
  text: Kokogble nye agble si anɔ asiwò ƒe 25 va ɖo 30.
  status: draft
s5:
  fr: La première vraie récolte arrive vers la cinquième année.
  text: Nuŋeŋe vavã gbãtɔ vana le ƒe atɔ̃lia lɔƒo.
  status: draft
s6:
  fr: Sur un mauvais terrain, vous risquez cinq ans de travail sans remplir un sac.
  text: Le anyigba gbegblẽ dzi la, àte ŋu awɔ dɔ ƒe atɔ̃, evɔ kotoku ɖeka gɔ̃ hã mayɔ o.
  status: draft
s7:
  fr: "Le cacaoyer veut beaucoup de pluie : au moins 1 200 millimètres par an."
  text: "Kokoti hiã tsidzadza geɖe: milimita 1 200 teti le ƒe ɖeka me."
  status: draft
s35:
  fr: Si toute cette eau restait au sol, elle vous arriverait à la poitrine.
  text: Ne tsi sia katã tsi anyigba dzi la, aɖo wò akɔta.
  status: draft
s8:
  fr: Il ne supporte pas plus de trois mois secs.
  text: Mete ŋu nɔa te ɖe kuɖiɖi nu wòwua ɣleti etɔ̃ o.
  status: draft
s9:
  fr: L'ouest des Plateaux lui convient, comme Kloto, Agou ou Wawa.
  text: Plateaux nutoa ƒe ɣetoɖoƒe nyo nɛ, abe Kloto, Agou alo Wawa ene.
  status: draft
s10:
  fr: Ailleurs, voyez le conseiller agricole avant de dépenser.
  text: Le teƒe bubuwo la, kpɔ agbledede ŋuti aɖaŋuɖola hafi nàgblẽ ga.
  status: draft
s11:
  fr: Choisissez une ancienne cacaoyère ou une jachère, un champ laissé au repos.
  text: Tia kokogble xoxo alo jachère, si nye agble si wogblẽ ɖi wògbɔ ɖe eme.
  status: draft
s12:
  fr: Ne plantez jamais dans la forêt, même en gardant quelques arbres.
  text: Mègado koko ɖe ave me gbeɖe o, ne ègblẽ ati aɖewo ɖi gɔ̃ hã.
  status: draft
s13:
  fr: Les acheteurs pour l'Europe refusent le cacao d'une forêt nouvellement coupée.
  text: Ame siwo ƒlea koko na Europa la mexɔa koko si tso ave si wolã yeyee me o.
  status: draft
s14:
  fr: Si votre jachère porte de grands arbres, montrez-la au conseiller avant de couper.
  text: Ne ati gãwo le wò jachère dzi la, fiae aɖaŋuɖola la hafi nàlã wo.
  status: draft
s15:
  fr: Faites écrire votre accord avec le propriétaire.
  text: Na woaŋlɔ nubabla si le wò kple anyigbatɔa dome la ɖi.
  status: draft
s16:
  fr: Avant de décider, creusez un trou d'un mètre, profond jusqu'à votre ceinture.
  text: Hafi nàtso nya me la, ku do mita ɖeka, wòagoglo aɖo wò ali.
  status: draft
s17:
  fr: Faites 5 à 8 trous par hectare.
  text: Ku do 5 va ɖo 8 le hectare ɖe sia ɖe dzi.
  status: draft
s18:
  fr: "Sur un quart d'hectare, faites trois trous : en haut, au milieu et en bas."
  text: "Le hectare ƒe kuata dzi la, ku do etɔ̃: le dzigbe, le titina kple le anyigbe."
  status: draft
s19:
  fr: Dans une bonne terre, votre outil s'enfonce encore au fond du trou.
  text: Le anyigba nyui me la, wò dɔwɔnua gagena ɖe anyia me le doa gɔme.
  status: draft
s20:
  fr: Refusez une couche épaisse de gravier, ou la cuirasse, cette pierre rouge très dure.
  text: Mègaxɔ teƒe si kpekuwo ƒo ƒu ɖo wòtri, alo afi si cuirasse, si nye kpe dzĩ sesẽ la le o.
  status: draft
s21:
  fr: Refusez aussi l'endroit où l'eau reste dans le trou.
  text: Mègaxɔ teƒe si tsi xana ɖe doa me le hã o.
  status: draft
s22:
  fr: Une terre grise tachée de rouille montre que l'eau y dort pendant les pluies.
  text: Anyi si le abe dzofi ene eye ɣebia ƒe dzesiwo le eŋu la fia be tsi xana ɖe afi ma le tsidzaŋɔli.
  status: draft
s23:
  fr: Beaucoup de planteurs brûlent pour nettoyer plus vite.
  text: Agbledela geɖe tɔa dzo gbea be yewoakɔ teƒea kaba.
  status: draft
s24:
  fr: Mais le feu détruit ce qui nourrit la terre.
  text: Gake dzo gblẽa nu siwo naa nuɖuɖu anyigba.
  status: draft
s25:
  fr: Coupez les herbes et laissez-les pourrir sur place.
  text: Lã gbeawo, eye nàgblẽ wo ɖi woaƒaƒã ɖe afi ma.
  status: draft
s26:
  fr: Gardez les arbres au bord des ruisseaux.
  text: Gblẽ ati siwo le tɔʋuwo to la ɖi.
  status: draft
s27:
  fr: Ouvrez seulement la surface que vous pourrez désherber.
  text: Kɔ teƒe si ƒe gbe nàte ŋu anɔ ŋɔŋlɔm la ko.
  status: draft
s28:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s29:
  fr: Prenez une jachère et laissez la forêt debout.
  text: Zã jachère, eye nàgblẽ avea ɖi wòanɔ anyi.
  status: draft
s30:
  fr: Creusez jusqu'à la ceinture avant de décider.
  text: Ku do wòaɖo ali hafi nàtso nya me.
  status: draft
s31:
  fr: Nettoyez le terrain sans feu.
  text: Kɔ anyigbaa dzi, ke mègatɔ dzoe o.
  status: draft
s32:
  fr: Cette semaine, creusez trois trous sur votre terrain.
  text: Le kɔsiɖa sia me la, ku do etɔ̃ le wò anyigba dzi.
  status: draft
s33:
  fr: "Regardez ce qui arrête votre outil : la pierre, l'eau, ou rien."
  text: "Kpɔ nu si xe mɔ na wò dɔwɔnua: kpe, tsi, alo naneke o."
  status: draft
s34:
  fr: Rebouchez ensuite chaque trou.
  text: Emegbe gbugbɔ xe do ɖe sia ɖe.
  status: draft
q1.prompt:
  fr: Vous avez creusé sur trois terrains. Où plantez-vous ?
  text: Èku do le anyigba etɔ̃ dzi. Afi ka nàdo koko ɖo?
  status: draft
q1.a:
  fr: Sur ce terrain.
  text: Ɖe anyigba sia dzi.
  status: draft
q1.b:
  fr: Sur ce terrain.
  text: Ɖe anyigba sia dzi.
  status: draft
q1.c:
  fr: Sur ce terrain.
  text: Ɖe anyigba sia dzi.
  status: draft
q1.explanation:
  fr: Le cacaoyer veut une terre profonde, sans pierre ni eau qui dort.
  text: Kokoti hiã anyigba si de to, si me kpe alo tsi xaxa mele o.
  status: draft
q2.prompt:
  fr: On vous propose trois terrains. Lequel choisissez-vous ?
  text: Wofia anyigba etɔ̃ wò. Kae nàtia?
  status: draft
q2.a:
  fr: Une jachère.
  text: Jachère.
  status: draft
q2.b:
  fr: Une forêt à terre noire.
  text: Ave si me anyi yibɔ le.
  status: draft
q2.c:
  fr: Un bas-fond inondé.
  text: Bali si me tsi ɖɔ ɖo.
  status: draft
q2.explanation:
  fr: Avec une jachère, vous plantez sans détruire la forêt.
  text: Le jachère dzi la, àdo koko, eye màgblẽ ave o.
  status: draft
q3.prompt:
  fr: La terre est belle en surface. Que faites-vous d'abord ?
  text: Anyigbaa dzi nya kpɔ. Nu ka nàwɔ gbã?
  status: draft
q3.a:
  fr: Je commande les plants.
  text: Mabia be woatsɔ ativiawo vɛ.
  status: draft
q3.b:
  fr: Je creuse plusieurs trous.
  text: Maku do geɖe.
  status: draft
q3.c:
  fr: Je coupe les arbres.
  text: Malã atiawo.
  status: draft
q3.explanation:
  fr: Seuls les trous montrent ce que les racines trouveront dessous.
  text: Doawo koe fiaa nu si keawo ado goe le tome.
  status: draft
q4.prompt:
  fr: Jusqu'où faut-il creuser pour juger le sol ?
  text: Va se ɖe afi ka wòle be woaku do ɖo hafi anya anyigbaa?
  status: draft
q4.a:
  fr: Jusqu'au genou.
  text: Va se ɖe klo nu.
  status: draft
q4.b:
  fr: Jusqu'à la ceinture.
  text: Va se ɖe ali nu.
  status: draft
q4.c:
  fr: Jusqu'à la cheville.
  text: Va se ɖe afɔkpodzui nu.
  status: draft
q4.explanation:
  fr: La grande racine a besoin de plus d'un mètre de bonne terre.
  text: Ke gã la hiã anyi nyui si de to wu mita ɖeka.
  status: draft
q5.prompt:
  fr: Votre trou montre une terre grise tachée de rouille. Que comprenez-vous ?
  text: Anyi si le wò doa me le abe dzofi ene, eye ɣebia ƒe dzesiwo le eŋu. Nu ka wòfia?
  status: draft
q5.a:
  fr: L'eau dort ici.
  text: Tsi xana ɖe afi sia.
  status: draft
q5.b:
  fr: La terre est riche.
  text: Anyigbaa wɔa nuku.
  status: draft
q5.c:
  fr: La terre manque d'eau.
  text: Tsi mele anyigbaa me o.
  status: draft
q5.explanation:
  fr: L'eau y reste pendant les pluies. Cherchez un autre endroit.
  text: Tsi tsia afi ma le tsidzaŋɔli. Di teƒe bubu.
  status: draft
q6.prompt:
  fr: Vous avez coupé les herbes du terrain. Qu'en faites-vous ?
  text: Èlã gbe siwo le anyigbaa dzi. Nu ka nàtsɔ wo awɔ?
  status: draft
q6.a:
  fr: Je les laisse pourrir sur place.
  text: Magblẽ wo ɖi woaƒaƒã ɖe afi ma.
  status: draft
q6.b:
  fr: Je les brûle en tas.
  text: Maƒo kɔ wo atɔ dzoe.
  status: draft
q6.c:
  fr: Je les jette au ruisseau.
  text: Matsɔ wo akɔ ɖe tɔʋua me.
  status: draft
q6.explanation:
  fr: En pourrissant, les herbes nourrissent la terre.
  text: Ne gbeawo ƒaƒã la, wonaa nuɖuɖu anyigba.
  status: draft
q7.prompt:
  fr: Votre vieille jachère porte de grands arbres. Que faites-vous ?
  text: Ati gãwo le wò jachère xoxoa dzi. Nu ka nàwɔ?
  status: draft
q7.a:
  fr: Je coupe tout.
  text: Malã wo katã.
  status: draft
q7.b:
  fr: Je coupe la moitié des arbres.
  text: Malã atiawo ƒe afã.
  status: draft
q7.c:
  fr: Je la montre au conseiller.
  text: Mafiae aɖaŋuɖola la.
  status: draft
q7.explanation:
  fr: Elle est peut-être redevenue une forêt. Faites vérifier avant de couper.
  text: Ɖewohĩ egatrɔ zu ave. Na woakpɔe ɖa hafi nàlã wo.
  status: draft
q8.prompt:
  fr: Combien de mois secs le cacaoyer supporte-t-il au plus ?
  text: Kuɖiɖi ƒe ɣleti nenie nye geɖetɔ si nu kokoti ate ŋu anɔ te ɖo?
  status: draft
q8.a:
  fr: Trois mois.
  text: Ɣleti etɔ̃.
  status: draft
q8.b:
  fr: Cinq mois.
  text: Ɣleti atɔ̃.
  status: draft
q8.c:
  fr: Sept mois.
  text: Ɣleti adre.
  status: draft
q8.explanation:
  fr: Une saison sèche plus longue fait souffrir les arbres.
  text: Ne dzomeŋɔli didi wu nenema la, atiawo kpea fu.
  status: draft
q9.prompt:
  fr: Un ruisseau borde votre terrain. Que faites-vous des arbres de la rive ?
  text: Tɔʋu aɖe to wò anyigba to. Nu ka nàwɔ ati siwo le tɔa to?
  status: draft
q9.a:
  fr: Je les coupe tous.
  text: Malã wo katã.
  status: draft
q9.b:
  fr: Je les garde.
  text: Magblẽ wo ɖi.
  status: draft
q9.c:
  fr: Je brûle leur pied.
  text: Mado dzo ɖe wo te.
  status: draft
q9.explanation:
  fr: Ces arbres tiennent la terre et protègent l'eau.
  text: Ati siawo léa anyigba ɖe te, eye wokpɔa tsia ta.
  status: draft
q10.prompt:
  fr: Vous avez beaucoup de terre et peu de bras. Quelle surface ouvrez-vous ?
  text: Anyigba geɖe le asiwò, gake dɔwɔlawo mesɔ gbɔ o. Teƒe agbɔsɔsɔ kae nàkɔ?
  status: draft
q10.a:
  fr: Tout le terrain.
  text: Anyigba bliboa.
  status: draft
q10.b:
  fr: La même que celle de mon voisin.
  text: Esi sɔ kple nye aƒelika tɔ.
  status: draft
q10.c:
  fr: Celle que je peux désherber.
  text: Esi ƒe gbe mate ŋu aŋlɔ.
  status: draft
q10.explanation:
  fr: Un champ trop grand finit étouffé par l'herbe.
  text: Gbe va vuna tsyɔa agble si lolo akpa la dzi mlɔeba.
  status: draft
alt.roots:
  fr: Deux cacaoyers vus avec le sol en coupe, l'un feuillu à racine droite en terre profonde, l'autre flétri à racine tordue sur une dalle de pierre.
  text: "Kokoti eve le anyigba si me woɖe fia dzi: ɖeka to aŋgba eye eƒe ke yi tome tẽe; evelia yrɔ eye eƒe ke glɔ̃ ɖe kpe gbadza dzi."
  status: draft
alt.years:
  fr: Trois étapes reliées par des flèches montrent un petit plant, un jeune cacaoyer en cabosses marqué 5 et un grand cacaoyer marqué 25 près de sacs pleins.
  text: "Aŋutrɔwo fia afɔɖeɖe etɔ̃: ativi sue, kokoti fɛ̃ si tse kple xexlẽme 5, kple kokoti gã kple xexlẽme 25 le kotoku siwo yɔ gbɔ."
  status: draft
alt.fallow:
  fr: Une jachère de buissons sous la pluie porte une coche, à côté d'une haute forêt avec une hache barrée d'une croix.
  text: Dzesi nyui le jachère si dzi gbe kple ati suewo le le tsidzadza me ŋu, le ave kɔkɔ kple fia si dzi wota atitsoga ɖo la xa.
  status: draft
alt.pit:
  fr: Un planteur se tient avec sa bêche dans un trou vu en coupe qui lui arrive à la taille, avec une flèche marquée 1 m.
  text: Agbledela aɖe tsi tre kple eƒe sofi ɖe do si ɖo eƒe ali me, eye aŋutrɔ fia mita 1.
  status: draft
alt.soils:
  fr: Trois trous en coupe montrent une terre brune profonde avec une coche, puis des gravillons sur une dalle et une terre grise tachée de rouille, avec des croix.
  text: "Do etɔ̃ siwo me woɖe fia: anyi kɔdzẽ si de to kple dzesi nyui; emegbe kpekuwo le kpe gbadza dzi, kple anyi si le abe dzofi ene kple ɣebia ƒe dzesiwo, kple atitsogawo."
  status: draft
alt.burning:
  fr: Un champ couvert d'herbes coupées près d'un ruisseau bordé d'arbres porte une coche, à côté d'un champ en feu marqué d'une croix.
  text: Dzesi nyui le agble si dzi gbe siwo wolã tsyɔ le tɔʋu si to atiwo le gbɔ ŋu, eye atitsoga le agble si le bibim ŋu.
  status: draft
alt.pit-deep:
  fr: Un trou vu en coupe, avec de la terre brune jusqu'au fond.
  text: Do si me woɖe fia, eye anyi kɔdzẽ le eme va se ɖe egɔme.
  status: draft
alt.pit-rock:
  fr: Un trou vu en coupe, arrêté à mi-profondeur par une épaisse dalle de pierre rouge.
  text: Do si me woɖe fia, eye kpe dzĩ gbadza titri aɖe xe mɔ nɛ le afã.
  status: draft
alt.pit-water:
  fr: Un trou vu en coupe, à moitié rempli d'eau.
  text: Do si me woɖe fia, eye tsi ɖo eƒe afã.
  status: draft
alt.rainy-months:
  fr: Douze cases numérotées entourent un cacaoyer bien vert, neuf avec un nuage de pluie et trois qui se suivent avec un soleil.
  text: "Teƒe wuieve siwo me xexlẽmewo le ƒo xlã kokoti mumu aɖe: tsidzalilikpo le asieke me, eye ɣe le etɔ̃ siwo kplɔ wo nɔewo ɖo me."
  status: draft
