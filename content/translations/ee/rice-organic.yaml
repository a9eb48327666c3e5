title:
  fr: Paille, fumier et compost
  text: Gbe ƒuƒu, lãwo ƒe mi kple compost
  status: draft
s1:
  fr: Après le battage, on brûle souvent la paille pour nettoyer le champ.
  text: Ne woƒo mɔlua vɔ la, wotɔa dzo gbe ƒuƒua zi geɖe be agblea me nakɔ.
  status: draft
s2:
  fr: Année après année, la terre devient dure et pauvre.
  text: Tso ƒe yi ƒe la, anyigba sẽna, eye nuɖuɖu vɔna le eme.
  status: draft
s3:
  fr: Il faut alors plus d'engrais pour remplir les mêmes sacs.
  text: Ekema aɖu geɖe wu hiãna hafi kotoku mawo ke nayɔ.
  status: draft
s4:
  fr: La paille contient une grande part de la nourriture que le riz prend au sol.
  text: Nuɖuɖu si mɔlu xɔna le anyigba me ƒe akpa gã aɖe le gbe ƒuƒua me.
  status: draft
s5:
  fr: "Cette nourriture coûte cher à racheter : rendez-la à votre terre."
  text: "Nuɖuɖu sia xɔa asi ne èle egbugbɔ ƒle ge: trɔe na wò anyigba."
  status: draft
s35:
  fr: Par exemple, un seul sac d'engrais coûtait 18 000 francs en 2023.
  text: Le kpɔɖeŋu me, aɖu kotoku ɖeka ko xɔ franc 18 000 le ƒe 2023 me.
  status: draft
s6:
  fr: Si vos moutons mangent la paille, rapportez leur fumier au champ.
  text: Ne wò alẽwo ɖua gbe ƒuƒua la, tsɔ woƒe mi trɔ yi agblea me.
  status: draft
s7:
  fr: Cela vaut en bas-fond, en irrigué et sur le plateau.
  text: Nenemae wòle le bali me, le agble si me wokplɔa tsi yina me kple le anyigba kɔkɔ dzi.
  status: draft
s8:
  fr: Le plus simple est d'enfouir la paille, donc de l'enterrer, pendant le labour.
  text: Nu si le bɔbɔe wu enye be nàɖi gbe ƒuƒua ɖe tome ne èle anyigba ŋlɔm.
  status: draft
s9:
  fr: Faites-le 3 à 4 semaines avant de planter, pour qu'elle pourrisse.
  text: Wɔe kɔsiɖa 3 va ɖo 4 hafi nàdo mɔlu, ale be wòaƒaƒã.
  status: draft
s10:
  fr: Sortez d'abord du champ les plants malades.
  text: Ɖe mɔlu siwo lé dɔ la le agblea me gbã.
  status: draft
s11:
  fr: Là où l'eau ne reste pas, cultivez du niébé entre deux saisons de riz.
  text: Le afi si tsi mexana ɖo o la, ƒã ayi le mɔlu ƒe agbledeɣi eve dome.
  status: draft
s12:
  fr: Le compost, c'est un mélange de paille et de fumier bien pourri.
  text: Compost enye gbe ƒuƒu kple lãwo ƒe mi siwo wotsaka, eye woƒaƒã nyuie.
  status: draft
s13:
  fr: À l'ombre, près de l'eau, empilez paille et fumier en couches, en arrosant chacune.
  text: Le vɔvɔli te, le tsi gbɔ la, ɖo gbe ƒuƒu kple lãwo ƒe mi ɖe wo nɔewo dzi, eye nàde tsi ɖoɖo ɖe sia ɖe.
  status: draft
s14:
  fr: Faites un tas long de 3 m, trois grands pas, et moitié moins large.
  text: Ƒo kɔ si didi mita 3, si nye afɔɖeɖe gã etɔ̃, eye eƒe kekeme nanye ema ƒe afã.
  status: draft
s15:
  fr: Montez-le à un mètre et demi, jusqu'à l'épaule.
  text: Na wòakɔ mita ɖeka kple afã, aɖo wò abɔta.
  status: draft
s16:
  fr: N'y mettez ni plastique, ni herbes en graines.
  text: Mègade aŋe alo gbe siwo tse ku eme o.
  status: draft
s37:
  fr: Après le travail, lavez-vous les mains au savon.
  text: Le dɔa megbe la, klɔ asi kple adzalẽ.
  status: draft
s17:
  fr: "Serrez une poignée : elle doit être humide comme un pagne essoré."
  text: "Miã asiʋlo ɖeka: ele be wòaƒo tsi abe avɔ si me wofia tsi le ene."
  status: draft
s18:
  fr: Si elle est sèche, arrosez le tas.
  text: Ne eƒu la, de tsi kɔa.
  status: draft
s19:
  fr: Retournez-le toutes les 2 semaines, pendant 2 à 4 mois.
  text: Trɔe le kɔsiɖa 2 ɖe sia ɖe megbe, ɣleti 2 va ɖo 4 sɔŋ.
  status: draft
s20:
  fr: Le compost est mûr quand il est froid, sombre et qu'il s'émiette.
  text: Compost sɔa gbe ne efa, enyɔ, eye wòkakana le asi me.
  status: draft
s21:
  fr: Étalez le compost mûr juste avant le labour.
  text: Kaka compost si sɔ gbe la teti hafi nàŋlɔ anyigba.
  status: draft
s22:
  fr: Comptez 50 kg pour 100 m², soit 5 tonnes par hectare.
  text: Ɖo kg 50 ɖi na m² 100, si nye tonne 5 na hectare ɖeka.
  status: draft
s36:
  fr: C'est le poids d'un sac d'engrais pour un carré de 10 grands pas de côté.
  text: Ema nye aɖu kotoku ɖeka ƒe kpekpeme na teƒe dzogoe ene si ƒe axa ɖe sia ɖe nye afɔɖeɖe gã 10.
  status: draft
s23:
  fr: Si vous en avez peu, servez la pépinière et le casier le plus pauvre.
  text: Ne sue aɖe koe le asiwò la, dee pépinière la kple casier si me nuɖuɖu vɔ le wu la me.
  status: draft
s24:
  fr: Le compost aide l'engrais, mais ne le remplace pas entièrement.
  text: Compost kpena ɖe aɖu ŋu, gake mexɔa eteƒe keŋkeŋ o.
  status: draft
s25:
  fr: L'erreur, c'est d'enfouir de la paille ou du fumier frais juste avant de planter.
  text: Vodadaa enye be woaɖi gbe ƒuƒu alo lãwo ƒe mi mumu teti hafi ado mɔlu.
  status: draft
s26:
  fr: En pourrissant, ils font jaunir les jeunes plants.
  text: Ne wole ƒaƒãm la, wonana mɔluviawo wɔa aŋgbaɖiɖi.
  status: draft
s27:
  fr: S'il est trop tard pour les enfouir, mettez-les au compost.
  text: Ne ɣeyiɣia va yi be nàɖi wo la, tsɔ wo wɔ compost.
  status: draft
s28:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s29:
  fr: Rendez la paille au sol au lieu de la brûler.
  text: Trɔ gbe ƒuƒua na anyigba; mègatɔ dzoe o.
  status: draft
s30:
  fr: Enfouissez-la 3 à 4 semaines avant de planter.
  text: Ɖii kɔsiɖa 3 va ɖo 4 hafi nàdo mɔlu.
  status: draft
s31:
  fr: Utilisez le compost quand il est froid, sombre et en miettes.
  text: Zã compost la ne efa, enyɔ, eye wòkaka.
  status: draft
s32:
  fr: Cette semaine, montez un tas et plantez un bâton au milieu.
  text: Le kɔsiɖa sia me la, ƒo kɔ ɖeka, eye nàtu ati ɖe etitina.
  status: draft
s33:
  fr: Après 7 jours, retirez le bâton et touchez-le.
  text: Le ŋkeke 7 megbe la, ho atia, eye nàka asi eŋu.
  status: draft
s34:
  fr: S'il est chaud, votre compost travaille bien.
  text: Ne exɔ dzo la, wò compost le dɔ wɔm nyuie.
  status: draft
q1.prompt:
  fr: Après le battage, il vous reste un gros tas de paille. Qu'en faites-vous ?
  text: Esi nèƒo mɔlua vɔ la, gbe ƒuƒu ƒe kɔ gã aɖe susɔ. Nu ka nàtsɔe awɔ?
  status: draft
q1.a:
  fr: Je la brûle sur place.
  text: Matɔ dzoe le afi ma.
  status: draft
q1.b:
  fr: Je la jette dans le ruisseau.
  text: Matsɔe aƒu gbe ɖe tɔʋua me.
  status: draft
q1.c:
  fr: Je la rends au sol.
  text: Matrɔe ana anyigba.
  status: draft
q1.explanation:
  fr: La paille contient de la nourriture pour votre prochain riz.
  text: Nuɖuɖu le gbe ƒuƒua me na wò mɔlu si gbɔna.
  status: draft
q2.prompt:
  fr: Vous prenez une poignée dans trois tas. Quel compost est mûr ?
  text: Èku asiʋlo ɖeka le kɔ etɔ̃ me. Compost kae sɔ gbe?
  status: draft
q2.a:
  fr: Ce compost.
  text: Compost sia.
  status: draft
q2.b:
  fr: Ce compost.
  text: Compost sia.
  status: draft
q2.c:
  fr: Ce compost.
  text: Compost sia.
  status: draft
q2.explanation:
  fr: Le compost mûr est froid, sombre, et il s'émiette.
  text: Compost si sɔ gbe la fana, enyɔna, eye wòkakana le asi me.
  status: draft
q3.prompt:
  fr: Vous repiquez demain, et on vous offre du fumier frais. Qu'en faites-vous ?
  text: Èle mɔluviawo do ge etsɔ, eye wona lãwo ƒe mi mumu wò. Nu ka nàtsɔe awɔ?
  status: draft
q3.a:
  fr: Je le mets sur mon tas de compost.
  text: Makɔe ɖe nye compost ƒe kɔ dzi.
  status: draft
q3.b:
  fr: Je l'enfouis ce soir.
  text: Maɖii fiẽ sia.
  status: draft
q3.c:
  fr: Je le pose au pied des plants.
  text: Madae ɖe mɔluviawo gɔme.
  status: draft
q3.explanation:
  fr: Le fumier frais fait souffrir les jeunes plants. Il doit d'abord pourrir.
  text: Lãwo ƒe mi mumu wɔa fu mɔluviawo. Ele be wòaƒaƒã gbã.
  status: draft
q4.prompt:
  fr: Votre jeune tas de compost est sec à l'intérieur. Que faites-vous ?
  text: Wò compost ƒe kɔ yeyea me ƒu. Nu ka nàwɔ?
  status: draft
q4.a:
  fr: Je lui apporte de l'eau.
  text: Made tsii.
  status: draft
q4.b:
  fr: Je le laisse ainsi.
  text: Magblẽe ɖi nenema.
  status: draft
q4.c:
  fr: Je l'étale tout de suite au champ.
  text: Makakae ɖe agblea me enumake.
  status: draft
q4.explanation:
  fr: Pour pourrir, le tas doit rester humide comme un pagne essoré.
  text: Be kɔa naƒaƒã la, ele be wòanɔ tsi ƒom abe avɔ si me wofia tsi le ene.
  status: draft
q5.prompt:
  fr: Vous avez très peu de compost. Où le mettez-vous ?
  text: Compost sue aɖe koe le asiwò. Afi ka nàdee?
  status: draft
q5.a:
  fr: Une pincée partout.
  text: Vi aɖe ko ɖe afi sia afi.
  status: draft
q5.b:
  fr: Sur la pépinière et le casier pauvre.
  text: Pépinière la kple casier si me nuɖuɖu vɔ le me.
  status: draft
q5.c:
  fr: Sur le dessus des diguettes.
  text: Diguette-awo tame.
  status: draft
q5.explanation:
  fr: Une petite surface bien nourrie profite mieux qu'un grand champ à peine servi.
  text: Teƒe sue si kpɔ nuɖuɖu nyuie la ɖea vi wu agble gã si kpɔ vi aɖe ko.
  status: draft
q6.prompt:
  fr: Après une semaine, le bâton sort chaud du tas. Que comprenez-vous ?
  text: Le kɔsiɖa ɖeka megbe la, ati si nèho le kɔa me xɔ dzo. Nu kae wòfia wò?
  status: draft
q6.a:
  fr: Le compost est déjà mûr.
  text: Compost la sɔ gbe xoxo.
  status: draft
q6.b:
  fr: Le tas est gâté, il faut le jeter.
  text: Kɔa gblẽ, ele be woatsɔe aƒu gbe.
  status: draft
q6.c:
  fr: Le tas travaille bien.
  text: Kɔa le dɔ wɔm nyuie.
  status: draft
q6.explanation:
  fr: La chaleur montre que la paille pourrit. Le compost mûr sera froid.
  text: Dzoxɔxɔa fia be gbe ƒuƒua le ƒaƒãm. Compost si sɔ gbe la afa.
  status: draft
q7.prompt:
  fr: Quand enfouissez-vous la paille ?
  text: Ɣekaɣi nàɖi gbe ƒuƒua?
  status: draft
q7.a:
  fr: La veille de planter.
  text: Ŋkeke ɖeka hafi mado mɔlu.
  status: draft
q7.b:
  fr: 3 à 4 semaines avant de planter.
  text: Kɔsiɖa 3 va ɖo 4 hafi mado mɔlu.
  status: draft
q7.c:
  fr: Quelques jours après avoir planté le riz.
  text: Ŋkeke aɖewo le mɔlua dodo megbe.
  status: draft
q7.explanation:
  fr: La paille doit pourrir avant l'arrivée des jeunes plants.
  text: Ele be gbe ƒuƒua naƒaƒã hafi mɔluviawo nava.
  status: draft
q8.prompt:
  fr: Que mettez-vous dans le tas de compost ?
  text: Nu ka nàde compost ƒe kɔa me?
  status: draft
q8.a:
  fr: De la paille et du fumier.
  text: Gbe ƒuƒu kple lãwo ƒe mi.
  status: draft
q8.b:
  fr: Des herbes en graines.
  text: Gbe siwo tse ku.
  status: draft
q8.c:
  fr: Des sachets plastiques.
  text: Aŋe kotokuviwo.
  status: draft
q8.explanation:
  fr: Le plastique ne pourrit pas, et les graines d'herbes saliraient le champ.
  text: Aŋe meƒaƒãna o, eye gbe ƒe kuwo ana gbe nato agblea.
  status: draft
q9.prompt:
  fr: Avant le labour, vous trouvez de vieux plants malades. Qu'en faites-vous ?
  text: Hafi nàŋlɔ anyigba la, èkpɔ mɔlu xoxo siwo lé dɔ. Nu ka nàtsɔ wo awɔ?
  status: draft
q9.a:
  fr: Je les enfouis avec la paille.
  text: Maɖi wo kple gbe ƒuƒua.
  status: draft
q9.b:
  fr: Je les sors du champ.
  text: Maɖe wo le agblea me.
  status: draft
q9.c:
  fr: Je les étale sur la pépinière.
  text: Makaka wo ɖe pépinière la dzi.
  status: draft
q9.explanation:
  fr: Laissés sur place, ils peuvent passer la maladie au prochain riz.
  text: Ne wogblẽ wo ɖe afi ma la, woate ŋu atsɔ dɔlélea ana mɔlu si gbɔna.
  status: draft
q10.prompt:
  fr: Où montez-vous le tas de compost ?
  text: Afi ka nàƒo compost ƒe kɔa ɖo?
  status: draft
q10.a:
  fr: En plein soleil.
  text: Ɖe ŋdɔ me.
  status: draft
q10.b:
  fr: À l'ombre, près de l'eau.
  text: Ɖe vɔvɔli te, le tsi gbɔ.
  status: draft
q10.c:
  fr: Au milieu d'un casier inondé.
  text: Ɖe casier si me tsi xa ɖo la titina.
  status: draft
q10.explanation:
  fr: À l'ombre, le tas sèche moins, et l'eau proche facilite l'arrosage.
  text: Le vɔvɔli te la, kɔa meƒuna kaba o, eye ne tsi te ɖe afi ma ŋu la, tsidede nɔa bɔbɔe.
  status: draft
alt.burning:
  fr: Un tas de paille brûle au bord d'une rizière au sol pâle, avec une croix près de la fumée.
  text: Gbe ƒuƒu ƒe kɔ le bibim le mɔlugble si ƒe anyigba fu la to, kple atitsoga le dzudzɔa gbɔ.
  status: draft
alt.straw-loop:
  fr: Une boucle fléchée va de la paille à un mouton, puis à un tas de fumier, puis à un champ de riz.
  text: Aŋutrɔwo ƒo xlã tso gbe ƒuƒu gbɔ yi alẽ gbɔ, yi lãwo ƒe mi ƒe kɔ gbɔ, emegbe yi mɔlugble me.
  status: draft
alt.heap:
  fr: Un tas de compost en coupe sous un arbre, en couches de paille et de fumier, coté 3 m de long et 1,5 m de haut, un bâton planté au centre.
  text: Compost ƒe kɔ si me woɖe fia le ati te, gbe ƒuƒu kple lãwo ƒe mi le wo nɔewo dzi; edidi mita 3, kɔ mita 1,5, eye wotu ati ɖe etitina.
  status: draft
alt.squeeze:
  fr: Une main serre une poignée de compost humide qui ne goutte pas, devant un tas retourné à la fourche.
  text: Asi le compost asiʋlo si ƒo tsi gake tsi mele tsyɔtsyɔm le eme o la miãm, le kɔ si wotrɔ kple gaflo ŋgɔ.
  status: draft
alt.spreading:
  fr: Une cultivatrice étale du compost sombre sur un casier coté 10 m sur 10 m, près d'un sac marqué 50 kg.
  text: Nyɔnu agbledela le compost yibɔ kakam ɖe casier si nye mita 10 kple mita 10 me, le kotoku si ŋu woŋlɔ kg 50 ɖo gbɔ.
  status: draft
alt.fresh-manure:
  fr: De jeunes plants jaunes sur un sol en coupe rempli de paille fraîche et de fumier, avec une croix.
  text: Mɔluvi aŋgbaɖiɖiwo le anyigba si me woɖe fia dzi, si me gbe ƒuƒu yeye kple lãwo ƒe mi yɔ, kple atitsoga.
  status: draft
alt.handful-straw:
  fr: Une main tient de longs brins de paille jaune et sèche.
  text: Asi lé gbe ƒuƒu didi aŋgbaɖiɖiwo.
  status: draft
alt.handful-steaming:
  fr: Une main tient de la paille brune mêlée de crottes, d'où monte de la vapeur.
  text: Asi lé gbe ƒuƒu kɔdzẽ si tsaka kple lãwo ƒe mi, eye dzudzɔ le dodom tso eme.
  status: draft
alt.handful-dark:
  fr: Une main tient une matière sombre, en fines miettes.
  text: Asi lé nu yibɔ si kaka suesuesue.
  status: draft
alt.burying-straw:
  fr: Un cultivateur enterre de la paille jaune à la daba, puis, après une flèche, le même sol en coupe, devenu sombre, porte de jeunes plants verts.
  text: Agbledela le gbe ƒuƒu aŋgbaɖiɖi ɖim kple kodzoe; le aŋutrɔ megbe la, anyigba ma ke si me woɖe fia va nyɔ, eye mɔluvi gbemuwo le edzi.
  status: draft
