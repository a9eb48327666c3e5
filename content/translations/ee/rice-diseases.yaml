title:
  fr: Les maladies du riz
  text: Mɔlu ƒe dɔlélewo
  status: draft
s1:
  fr: Un coin de votre champ jaunit ou se couvre de taches.
  text: Wò agblea ƒe akpa aɖe le aŋgbaɖiɖi wɔm, alo ɖiƒoƒowo le eŋu xɔm.
  status: draft
s2:
  fr: Est-ce la faim, une maladie, ou le sol ?
  text: Dɔwuamee, dɔlélee, alo anyigbae?
  status: draft
s3:
  fr: Nos dessins aident à observer, mais seul un conseiller peut confirmer la cause.
  text: Míaƒe nɔnɔmetatawo kpena ɖe ŋuwò nèléa ŋku ɖe nu ŋu, gake aɖaŋuɖola koe ate ŋu aɖo kpe nu si gbɔ wòtso dzi.
  status: draft
s4:
  fr: Se tromper de remède, c'est perdre son argent, puis ses sacs.
  text: Ne èzã atike si mesɔ o la, àbu wò ga, eye emegbe wò kotokuwo.
  status: draft
s34:
  fr: Une maladie grave peut prendre un sac sur 10, et parfois tous.
  text: Dɔléle sesẽ ate ŋu axɔ kotoku ɖeka le 10 me, eye ɣeaɖewoɣi wo katã.
  status: draft
s5:
  fr: Un riz qui a faim jaunit sans taches, en commençant par les vieilles feuilles.
  text: Mɔlu si dɔ le wuwum la wɔa aŋgbaɖiɖi, ɖiƒoƒo menɔa eŋu o, eye wòdzea egɔme tso aŋgba xoxoawo dzi.
  status: draft
s6:
  fr: Désherbez-le, puis donnez l'urée prévue.
  text: Ŋlɔ gbe le eme, eye nàde urée si nèɖo ɖi.
  status: draft
s7:
  fr: Les maladies, elles, touchent le plateau comme le bas-fond et le périmètre irrigué.
  text: Dɔlélewo ya léa mɔlu le anyigba kɔkɔ dzi, le bali me kple le agble si me wokplɔa tsi yina me siaa.
  status: draft
s8:
  fr: La pyriculariose fait des taches pointues, grises au milieu et brunes autour.
  text: Pyriculariose wɔa ɖiƒoƒo siwo nu le ɖaɖɛ, wo titina le abe dzofi ene, eye wo to le kɔdzẽ.
  status: draft
s9:
  fr: Cette maladie noircit aussi le cou, juste sous l'épi.
  text: Dɔléle sia nana ekɔ, si le mɔlua ƒe ta te teti la hã nyɔna.
  status: draft
s35:
  fr: L'épi reste vide, mais bien attaché.
  text: Mɔlua ƒe ta tsia ƒuƒlu, gake eléna ɖe eŋu sesĩe.
  status: draft
s10:
  fr: Arrêtez l'urée et, en bas-fond, gardez l'eau dans le casier.
  text: Dzudzɔ urée dede, eye le bali me la, lé tsia ɖe casier la me.
  status: draft
s11:
  fr: La prochaine fois, semez une variété qui résiste à cette maladie.
  text: Ɣebubuɣi la, ƒã ƒomevi si nɔa te ɖe dɔléle sia nu.
  status: draft
s12:
  fr: La panachure jaune fait des traits jaunes sur les jeunes feuilles, et le plant reste petit.
  text: Panachure jaune wɔa fli aŋgbaɖiɖiwo ɖe aŋgba yeyeawo ŋu, eye mɔluvia nɔa sue ɖaa.
  status: draft
s13:
  fr: Aucun produit ne la guérit.
  text: Atike aɖeke medaa gbe le eŋu o.
  status: draft
s14:
  fr: Arrachez les premiers plants malades.
  text: Ho mɔluvi gbãtɔ siwo lé dɔ.
  status: draft
s15:
  fr: Travaillez ce coin en dernier, puis lavez vos outils.
  text: Wɔ dɔ le akpa ma mlɔeba, eye nàklɔ wò dɔwɔnuwo.
  status: draft
s16:
  fr: Après la récolte, détruisez les repousses et changez de variété.
  text: Le nuŋeŋe megbe la, tsrɔ̃ mɔlu siwo gagbugbɔ to, eye nàɖɔli ƒomevia.
  status: draft
s17:
  fr: "Des taches rondes et brunes signalent souvent un sol pauvre : prévoyez compost et NPK."
  text: "Ɖiƒoƒo nogo kɔdzẽwo fiana zi geɖe be nuɖuɖu vɔ le anyigba me: ɖo compost kple NPK ɖi."
  status: draft
s18:
  fr: Des feuilles qui sèchent depuis la pointe, avec un bord ondulé, font penser à un microbe.
  text: Ne aŋgbawo le ƒuƒum tso woƒe nu, eye teƒe ƒuƒua ƒe to le gɔglɔ̃e la, ɖewohĩ dɔlékuie.
  status: draft
s19:
  fr: Réduisez alors l'urée, et évitez de traverser le riz mouillé.
  text: Ekema ɖe urée dzi kpɔtɔ, eye mègazɔ to mɔlu si ƒo tsi me o.
  status: draft
s20:
  fr: En bas-fond, une eau couleur de rouille, brillante comme l'huile, signale trop de fer.
  text: Le bali me la, tsi si ƒe amadede le abe ɣebia ene, si le keklẽm abe ami ene la fia be ga (fer) sɔ gbɔ akpa.
  status: draft
s21:
  fr: Les feuilles prennent une couleur de rouille, depuis la pointe.
  text: Aŋgbawo ƒe amadede va nɔa abe ɣebia ene, tso woƒe nu.
  status: draft
s22:
  fr: "Aucun traitement n'aide : changez l'eau du casier, si vous pouvez la remplacer."
  text: "Atike aɖeke mekpena ɖe eŋu o: ɖɔli casier la me tsi, ne àte ŋu akpɔ bubu ade eme."
  status: draft
s23:
  fr: Donnez le NPK prévu, et demandez une variété qui supporte le fer.
  text: De NPK si nèɖo ɖi, eye nàbia ƒomevi si nɔa te ɖe ga (fer) nu.
  status: draft
s24:
  fr: L'erreur, c'est de donner de l'urée ou un insecticide à tout riz qui jaunit.
  text: Vodadaa enye be woatsɔ urée alo atike si wua nudzodzoewo ana mɔlu ɖe sia ɖe si le aŋgbaɖiɖi wɔm.
  status: draft
s25:
  fr: L'urée aggrave certaines maladies, et l'insecticide n'en guérit aucune.
  text: Urée nana dɔléle aɖewo nu sẽna ɖe edzi, eye atike si wua nudzodzoewo medaa gbe le ɖeke ŋu o.
  status: draft
s36:
  fr: Avant tout produit, voyez le conseiller et écoutez la leçon sur les pesticides.
  text: Hafi nàzã atike ɖe sia ɖe la, kpɔ aɖaŋuɖola la, eye nàɖo to nufiafia si ku ɖe agble atikewo ŋu.
  status: draft
s26:
  fr: Pour votre semence, gardez seulement des épis pleins et sans taches.
  text: Na wò nuku la, tia mɔlu ƒe ta siwo yɔ, siwo ŋu ɖiƒoƒo mele o la ko.
  status: draft
s27:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s28:
  fr: Regardez quelles feuilles sont touchées en premier.
  text: Kpɔ aŋgba siwo wòlé gbã.
  status: draft
s29:
  fr: Montrez le plant au conseiller avant d'acheter un produit.
  text: Tsɔ mɔluvia fia aɖaŋuɖola la hafi nàƒle atike.
  status: draft
s30:
  fr: Semez des grains sains, d'une variété résistante.
  text: Ƒã ku siwo le lãmesẽ me, tso ƒomevi si nɔa te ɖe dɔléle nu me.
  status: draft
s31:
  fr: Cette semaine, photographiez un plant malade à côté d'un plant sain.
  text: Le kɔsiɖa sia me la, ɖe mɔluvi si lé dɔ ƒe foto le esi le lãmesẽ me xa.
  status: draft
s32:
  fr: Regardez si le mal commence en haut ou en bas.
  text: Kpɔe ɖa be dɔa dze egɔme tso dzi alo tso anyi hã.
  status: draft
s33:
  fr: Montrez les photos à votre conseiller.
  text: Tsɔ fotoawo fia wò aɖaŋuɖola.
  status: draft
q1.prompt:
  fr: Votre riz jaunit sans taches, en commençant par les vieilles feuilles. Que faites-vous ?
  text: Wò mɔlua le aŋgbaɖiɖi wɔm, ɖiƒoƒo mele eŋu o, eye wòdze egɔme tso aŋgba xoxoawo dzi. Nu ka nàwɔ?
  status: draft
q1.a:
  fr: J'arrache les plants.
  text: Maho mɔluviawo.
  status: draft
q1.b:
  fr: J'achète un insecticide.
  text: Maƒle atike si wua nudzodzoewo.
  status: draft
q1.c:
  fr: Je désherbe, puis je donne l'urée prévue.
  text: Maŋlɔ gbe, emegbe made urée si meɖo ɖi.
  status: draft
q1.explanation:
  fr: Ce jaune régulier, sur les vieilles feuilles, montre que le riz a faim.
  text: Aŋgbaɖiɖi sia si le sɔsɔe le aŋgba xoxoawo ŋu la fia be dɔ le mɔlua wum.
  status: draft
q2.prompt:
  fr: Vous voyez des taches pointues, grises au milieu. Que faites-vous ?
  text: Èkpɔ ɖiƒoƒo siwo nu le ɖaɖɛ, siwo titina le abe dzofi ene. Nu ka nàwɔ?
  status: draft
q2.a:
  fr: J'ajoute de l'urée.
  text: Made urée akpee.
  status: draft
q2.b:
  fr: Je mets le casier à sec.
  text: Mana casier la me naƒu.
  status: draft
q2.c:
  fr: J'arrête l'urée.
  text: Madzudzɔ urée dede.
  status: draft
q2.explanation:
  fr: Ces taches font penser à la pyriculariose, que l'urée aggrave.
  text: Ɖiƒoƒo siawo ɖi pyriculariose, si nu urée nana wòsẽna ɖe edzi.
  status: draft
q3.prompt:
  fr: Un coin du champ a la panachure jaune. Quand le désherbez-vous ?
  text: Panachure jaune le agblea ƒe akpa aɖe. Ɣekaɣi nàŋlɔ gbe le afi ma?
  status: draft
q3.a:
  fr: En premier.
  text: Gbã.
  status: draft
q3.b:
  fr: Après tout le reste.
  text: Le mamlɛawo katã megbe.
  status: draft
q3.c:
  fr: En même temps que les coins sains.
  text: Le ɣeyiɣi ɖeka me kple akpa siwo le lãmesẽ me.
  status: draft
q3.explanation:
  fr: Les mains et les outils portent cette maladie vers les plants sains.
  text: Asiwo kple dɔwɔnuwo tsɔa dɔléle sia yia mɔluvi siwo le lãmesẽ me gbɔ.
  status: draft
q4.prompt:
  fr: Vous choisissez des épis pour votre semence. Lequel gardez-vous ?
  text: Èle mɔlu ƒe tawo tiam na wò nuku. Kae nàdzra ɖo?
  status: draft
q4.a:
  fr: Cet épi.
  text: Mɔlu ƒe ta sia.
  status: draft
q4.b:
  fr: Cet épi.
  text: Mɔlu ƒe ta sia.
  status: draft
q4.c:
  fr: Cet épi.
  text: Mɔlu ƒe ta sia.
  status: draft
q4.explanation:
  fr: Un épi plein et sans taches donne une semence plus saine.
  text: Ta si yɔ, si ŋu ɖiƒoƒo mele o la naa nuku si le lãmesẽ me wu.
  status: draft
q5.prompt:
  fr: L'eau du casier est rouillée, les feuilles aussi, et le canal coule. Que faites-vous ?
  text: Casier la me tsi le abe ɣebia ene, nenema ke aŋgbawo hã, eye tsi le sisim le tsimɔa me. Nu ka nàwɔ?
  status: draft
q5.a:
  fr: Je traite les feuilles.
  text: Mahlẽ atike ɖe aŋgbawo dzi.
  status: draft
q5.b:
  fr: Je change l'eau.
  text: Maɖɔli tsia.
  status: draft
q5.c:
  fr: Je garde cette eau plus longtemps.
  text: Magblẽ tsi sia ɖi wòadidi wu.
  status: draft
q5.explanation:
  fr: Changer l'eau enlève une partie du fer. Aucun traitement n'aide.
  text: Tsia ɖɔɖɔli ɖea ga (fer) la ƒe akpa aɖe ɖa. Atike aɖeke mekpena ɖe eŋu o.
  status: draft
q6.prompt:
  fr: Le conseiller reconnaît la panachure jaune sur trois touffes. Qu'en faites-vous ?
  text: Aɖaŋuɖola la de dzesi panachure jaune le touffe etɔ̃ ŋu. Nu ka nàtsɔ wo awɔ?
  status: draft
q6.a:
  fr: Je les repique ailleurs.
  text: Mado wo ɖe teƒe bubu.
  status: draft
q6.b:
  fr: Je leur donne de l'urée.
  text: Made urée na wo.
  status: draft
q6.c:
  fr: Je les arrache sans attendre.
  text: Maho wo enumake.
  status: draft
q6.explanation:
  fr: Rien ne guérit ces plants. Les arracher protège leurs voisins.
  text: Naneke medaa gbe le mɔluvi siawo ŋu o. Ne èho wo la, èkpɔ esiwo le wo xa ta.
  status: draft
q7.prompt:
  fr: Une tache de votre riz ressemble à un dessin de la leçon. Que faites-vous ?
  text: Ɖiƒoƒo aɖe si le wò mɔlua ŋu ɖi nufiafiaa me nɔnɔmetata aɖe. Nu ka nàwɔ?
  status: draft
q7.a:
  fr: J'achète un produit.
  text: Maƒle atike.
  status: draft
q7.b:
  fr: Je la montre au conseiller.
  text: Matsɔe afia aɖaŋuɖola la.
  status: draft
q7.c:
  fr: Je traite comme mon voisin l'a fait.
  text: Mahlẽ atike abe ale si nye aƒelika wɔe ene.
  status: draft
q7.explanation:
  fr: Un dessin aide à observer. Seul le conseiller peut confirmer la cause.
  text: Nɔnɔmetata kpena ɖe ame ŋu wòléa ŋku ɖe nu ŋu. Aɖaŋuɖola la koe ate ŋu aɖo kpe nu si gbɔ wòtso dzi.
  status: draft
q8.prompt:
  fr: Que signalent souvent des taches rondes et brunes ?
  text: Nu kae ɖiƒoƒo nogo kɔdzẽwo fiana zi geɖe?
  status: draft
q8.a:
  fr: Un sol pauvre.
  text: Anyigba si me nuɖuɖu vɔ le.
  status: draft
q8.b:
  fr: Un riz bientôt mûr.
  text: Mɔlu si le ɖiɖi ge kpuie.
  status: draft
q8.c:
  fr: Des piqûres d'insectes.
  text: Be nudzodzoewo tee.
  status: draft
q8.explanation:
  fr: Ces taches viennent sur un riz mal nourri. Prévoyez compost et NPK.
  text: Ɖiƒoƒo siawo dzea mɔlu si mekpɔ nuɖuɖu nyuie o la ŋu. Ɖo compost kple NPK ɖi.
  status: draft
q9.prompt:
  fr: Où commencent les traits de la panachure jaune ?
  text: Afi kae panachure jaune ƒe fliwo dzea egɔme le?
  status: draft
q9.a:
  fr: Sur les jeunes feuilles.
  text: Le aŋgba yeyeawo ŋu.
  status: draft
q9.b:
  fr: Sur les grains.
  text: Le kuawo ŋu.
  status: draft
q9.c:
  fr: Sur les vieilles feuilles du bas.
  text: Le aŋgba xoxo siwo le anyi ŋu.
  status: draft
q9.explanation:
  fr: La panachure commence sur les jeunes feuilles, et la faim sur les vieilles.
  text: Panachure dzea egɔme le aŋgba yeyeawo ŋu, eye dɔwuame dzea egɔme le xoxoawo ŋu.
  status: draft
q10.prompt:
  fr: La pyriculariose a abîmé votre champ. Que semez-vous la prochaine fois ?
  text: Pyriculariose gblẽ wò agblea. Nu ka nàƒã ɣebubuɣi?
  status: draft
q10.a:
  fr: Une variété qui résiste à cette maladie.
  text: Ƒomevi si nɔa te ɖe dɔléle sia nu.
  status: draft
q10.b:
  fr: Les grains de ce champ.
  text: Agble sia me kuwo.
  status: draft
q10.c:
  fr: La même variété, plus serrée.
  text: Ƒomevi ma ke, wòaxaxa wu.
  status: draft
q10.explanation:
  fr: Une variété résistante et une semence saine protègent la prochaine récolte.
  text: Ƒomevi si nɔa te ɖe dɔléle nu kple nuku si le lãmesẽ me kpɔa nuŋeŋe si gbɔna ta.
  status: draft
alt.sick-patch:
  fr: Un cultivateur photographie un rond de plants jaunes et courts au milieu d'une rizière verte.
  text: Agbledela le mɔluvi kpui aŋgbaɖiɖi siwo le teƒe nogo aɖe le mɔlugble gbemu titina la ƒe foto ɖem.
  status: draft
alt.hunger:
  fr: Une touffe de riz pâle, dont les vieilles feuilles du bas sont uniformément jaunes, sans aucune tache.
  text: Mɔlu touffe si fu; eƒe aŋgba xoxo siwo le anyi la wɔ aŋgbaɖiɖi sɔsɔe, eye ɖiƒoƒo aɖeke mele wo ŋu o.
  status: draft
alt.blast:
  fr: Une feuille de riz aux taches pointues, grises à bord brun, à côté d'un épi vide au cou noirci.
  text: Mɔlu ƒe aŋgba si ŋu ɖiƒoƒo siwo nu le ɖaɖɛ le, wole abe dzofi ene eye wo to le kɔdzẽ, le ta ƒuƒlu si ƒe kɔ nyɔ la xa.
  status: draft
alt.mottle:
  fr: Une touffe naine aux jeunes feuilles striées de jaune, à côté d'une grande touffe verte.
  text: Touffe kpui si ƒe aŋgba yeyewo ŋu fli aŋgbaɖiɖiwo le, le touffe gbemu gã xa.
  status: draft
alt.two-leaves:
  fr: Deux feuilles de riz, l'une à taches rondes brunes cerclées de jaune, l'autre desséchée depuis la pointe le long d'un bord ondulé.
  text: "Mɔlu ƒe aŋgba eve: ɖiƒoƒo nogo kɔdzẽ siwo aŋgbaɖiɖi ƒo xlã le ɖeka ŋu; evelia ƒu tso eƒe nu, eye teƒe ƒuƒua ƒe to le gɔglɔ̃e."
  status: draft
alt.iron:
  fr: Du riz aux pointes couleur de rouille dans une eau orangée et luisante, près d'une diguette ouverte pour vider le casier.
  text: Mɔlu si ƒe aŋgbawo nu le abe ɣebia ene, le tsi si biã hele keklẽm me, le diguette si woʋu be tsia nado le casier la me gbɔ.
  status: draft
alt.head-spotted:
  fr: Un épi courbé aux grains couverts de taches brunes.
  text: Mɔlu ƒe ta si bɔbɔ, eye ɖiƒoƒo kɔdzẽwo xɔ eƒe kuwo ŋu.
  status: draft
alt.head-dark-neck:
  fr: Un épi aux grains pâles et plats, avec le cou noir.
  text: Mɔlu ƒe ta si ƒe kuwo fu hele gbadzaa, eye eƒe kɔ nyɔ.
  status: draft
alt.head-golden:
  fr: Un épi courbé aux grains dorés, de couleur unie.
  text: Mɔlu ƒe ta si bɔbɔ, eye eƒe kuwo katã ƒe amadede le abe sika ene.
  status: draft
alt.wrong-remedy:
  fr: Devant une touffe de riz jaune, un sac d'urée et un pulvérisateur barrés d'une croix, et un conseiller qui examine une feuille, avec une coche.
  text: Le mɔlu touffe aŋgbaɖiɖi ŋgɔ la, wota atitsoga ɖe urée kotoku kple pulvérisateur dzi, eye aɖaŋuɖola le ŋku lém ɖe aŋgba ŋu, kple dzesi nyui.
  status: draft
