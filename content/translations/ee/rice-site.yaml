title:
  fr: Choisir sa parcelle et sa date
  text: Agble kple ŋkeke tiatia
  status: draft
s1:
  fr: Votre riz était bien vert, puis la pluie s'est arrêtée pendant la floraison.
  text: Wò mɔlua nɔ gbemu nyuie, tete tsi dzudzɔ dzadza esime wònɔ se ƒom.
  status: draft
s2:
  fr: À la récolte, beaucoup de grains sont vides.
  text: Le nuŋeŋe me la, ku geɖe le ƒuƒlu.
  status: draft
s3:
  fr: Cette perte s'évite avant le semis, en choisissant bien la parcelle et la date.
  text: Àte ŋu axe mɔ na nububu sia hafi aƒã nu, ne ètia agblea kple ŋkekea nyuie.
  status: draft
s4:
  fr: Un riz assoiffé remplit bien moins de sacs, mais vous coûte aussi cher.
  text: Mɔlu si tsikɔ wu la yɔa kotoku ʋɛ aɖewo ko, gake ègblẽa ga ma ke ɖe eŋu.
  status: draft
s32:
  fr: Par exemple, semence et engrais coûtaient 32 500 francs par quart d'hectare en 2023.
  text: Le kpɔɖeŋu me, nuku kple aɖu xɔ franc 32 500 na hectare ƒe kuata ɖeka le ƒe 2023 me.
  status: draft
s33:
  fr: Il existe trois sortes de champs de riz.
  text: Mɔlugble ƒomevi etɔ̃e li.
  status: draft
s5:
  fr: Le bas-fond, c'est le creux de la vallée, où la pluie se rassemble.
  text: Bali enye teƒe si bɔbɔ ɖe anyi, afi si tsi ƒoa ƒu ɖo ne edza.
  status: draft
s6:
  fr: Dans un périmètre irrigué, un canal apporte l'eau.
  text: Le agble si me wokplɔa tsi yina me la, tsimɔe hea tsi vanɛ.
  status: draft
s7:
  fr: Le plateau, c'est la terre haute, arrosée seulement par la pluie.
  text: Anyigba kɔkɔ enye teƒe si le dzi, afi si tsidzadza koe dea tsii.
  status: draft
s8:
  fr: Choisissez un bas-fond en pente douce, humide pendant près de 5 mois.
  text: Tia bali si ƒe aga ɖiɖi blewuu, eye wònɔa tsi ƒom anɔ abe ɣleti 5 ene.
  status: draft
s9:
  fr: Évitez le passage des crues, ces grandes eaux qui emportent tout.
  text: Ƒo asa na afi si tsiɖɔɖɔ tona; eyae nye tsi gã si kplɔa nu sia nu dzona.
  status: draft
s10:
  fr: Mouillez une poignée de terre et roulez-la entre vos mains.
  text: Ƒo tsi anyi asiʋlo ɖeka, eye nàmlii le wò asiwo dome.
  status: draft
s11:
  fr: Si elle forme un boudin souple, elle garde bien l'eau.
  text: Ne ezu ka si nàte ŋu abɔ la, ke eléa tsi ɖe te nyuie.
  status: draft
s12:
  fr: Sur le plateau, semez le riz après le niébé ou le soja.
  text: Le anyigba kɔkɔ dzi la, ƒã mɔlu le ayi alo soja megbe.
  status: draft
s13:
  fr: Ces plantes laissent de la nourriture dans le sol.
  text: Nu miemie siawo gblẽa nuɖuɖu ɖe anyigba me.
  status: draft
s14:
  fr: Évitez d'y faire du riz après du riz, ou sur une brousse juste défrichée.
  text: Le afi ma la, mègaƒã mɔlu le mɔlu megbe, alo ɖe gbe si woƒo teti la me o.
  status: draft
s15:
  fr: Le riz fleurit environ 30 jours avant la récolte, et il lui faut alors de l'eau.
  text: Mɔlu ƒoa se abe ŋkeke 30 ene do ŋgɔ na nuŋeŋe, eye wòhiãa tsi ɣemaɣi.
  status: draft
s16:
  fr: Au sud du Togo, semez en avril sur le plateau, et d'avril à juin en bas-fond.
  text: Le Togo ƒe anyigbeme (sud) la, ƒã nu le afɔfĩe (avril) me le anyigba kɔkɔ dzi, eye tso afɔfĩe (avril) va ɖo masa (juin) le bali me.
  status: draft
s34:
  fr: La petite saison des pluies y est trop courte, sauf avec une réserve d'eau.
  text: Tsidzaŋɔli suea le kpuie akpa le afi ma, negbe tsi si wodzra ɖo li hafi.
  status: draft
s17:
  fr: Au centre, semez de fin mai à mi-juillet.
  text: Le dukɔa titina la, ƒã nu tso dame (mai) ƒe nuwuwu va ɖo siamlɔm (juillet) ƒe domedome.
  status: draft
s35:
  fr: Au nord, semez en juin, car la pluie peut cesser dès fin septembre.
  text: Le dzigbeme (nord) la, ƒã nu le masa (juin) me, elabena tsi ate ŋu adzudzɔ dzadza le anyɔnyɔ (septembre) ƒe nuwuwu xoxo.
  status: draft
s18:
  fr: Écoutez d'abord la météo de l'année.
  text: Ɖo to nya si météo gblɔ tso ƒea ŋu gbã.
  status: draft
s19:
  fr: En irrigué, suivez le calendrier du périmètre.
  text: Le agble si me wokplɔa tsi yina me la, zɔ ɖe ŋkeke siwo woɖo ɖi le afi ma dzi.
  status: draft
s20:
  fr: L'erreur courante, c'est de semer le riz en dernier, bien après le maïs.
  text: Vodada si bɔ enye be woaƒã mɔlu mlɔeba, le bli megbe ʋĩi.
  status: draft
s21:
  fr: "Ne semez pas non plus dès le premier orage : attendez des pluies régulières."
  text: "Mègaƒã nu le tsi gã gbãtɔ megbe ko hã o: lala va se ɖe esime tsi nanɔ dzadzam edziedzi."
  status: draft
s22:
  fr: Plantez avec vos voisins, à 2 semaines près.
  text: Do mɔlu kple wò aƒelikawo ɖekae; mia dome megawu kɔsiɖa 2 o.
  status: draft
s23:
  fr: Sinon, les rats passent d'un champ à l'autre et se multiplient.
  text: Ne menye nenema o la, alegeliwo tsoa agble ɖeka me yia bubu me, eye wodzina ɖe edzi.
  status: draft
s24:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s25:
  fr: Choisissez une terre qui garde l'eau.
  text: Tia anyigba si léa tsi ɖe te.
  status: draft
s26:
  fr: Semez pour que le riz fleurisse avant la fin des pluies.
  text: Ƒã nu ale be mɔlua naƒo se hafi tsidzaŋɔli nawu enu.
  status: draft
s27:
  fr: Plantez en même temps que vos voisins.
  text: Do mɔlu le ɣeyiɣi ɖeka me kple wò aƒelikawo.
  status: draft
s28:
  fr: Cette semaine, mesurez votre parcelle avec une corde nouée à chaque mètre.
  text: Le kɔsiɖa sia me la, dzidze wò agblea kple ka si nèsa kɔe le mita ɖe sia ɖe megbe.
  status: draft
s29:
  fr: Un carré de 10 m de côté, environ 10 grands pas, fait 100 m².
  text: Teƒe dzogoe ene si ƒe axa ɖe sia ɖe nye mita 10, abe afɔɖeɖe gã 10 ene la, nye m² 100.
  status: draft
s30:
  fr: Il faut 100 carrés comme celui-là pour faire un hectare.
  text: Teƒe dzogoe ene ma tɔgbi 100 ye nye hectare ɖeka.
  status: draft
s31:
  fr: Repérez où l'eau entre et sort, puis fixez votre date de semis.
  text: De dzesi afi si tsi gena le kple afi si wòdona le, eye nàɖo ŋkeke si dzi nàƒã nu.
  status: draft
q1.prompt:
  fr: Vous roulez la terre mouillée de trois bas-fonds. Laquelle gardera le mieux l'eau ?
  text: Èle bali etɔ̃ ƒe anyi si ƒo tsi la mlim. Kae alé tsi ɖe te nyuie wu?
  status: draft
q1.a:
  fr: Cette terre.
  text: Anyi sia.
  status: draft
q1.b:
  fr: Cette terre.
  text: Anyi sia.
  status: draft
q1.c:
  fr: Cette terre.
  text: Anyi sia.
  status: draft
q1.explanation:
  fr: Une terre qui forme un boudin souple retient l'eau.
  text: Anyi si zua ka si woate ŋu abɔ la léa tsi ɖe te.
  status: draft
q2.prompt:
  fr: Un gros orage tombe en février, puis le soleil revient. Que faites-vous ?
  text: Tsi gã aɖe dza le dzodze (février) me, eye ŋdɔ gava ʋu. Nu ka nàwɔ?
  status: draft
q2.a:
  fr: J'attends des pluies régulières.
  text: Malala va se ɖe esime tsi nanɔ dzadzam edziedzi.
  status: draft
q2.b:
  fr: Je sème tout dès le lendemain matin.
  text: Maƒã wo katã le ŋufɔke ŋdi.
  status: draft
q2.c:
  fr: Je sème plus profond que d'habitude.
  text: Maƒã nu wòade to wu tsã.
  status: draft
q2.explanation:
  fr: Un seul orage ne fait pas la saison. Les jeunes plants sécheraient.
  text: Tsi gã ɖeka ko menye tsidzaŋɔli o. Mɔluviawo aƒu.
  status: draft
q3.prompt:
  fr: Vous avez trois champs sur le plateau. Où semez-vous le riz ?
  text: Agble etɔ̃ le asiwò le anyigba kɔkɔ dzi. Afi ka nàƒã mɔlua ɖo?
  status: draft
q3.a:
  fr: Là où poussait le riz.
  text: Afi si mɔlu nɔ.
  status: draft
q3.b:
  fr: Sur la brousse juste défrichée.
  text: Ɖe gbe si woƒo teti la me.
  status: draft
q3.c:
  fr: Là où poussait le niébé.
  text: Afi si ayi nɔ.
  status: draft
q3.explanation:
  fr: Le niébé laisse dans le sol de la nourriture pour le riz.
  text: Ayi gblẽa nuɖuɖu ɖe anyigba me na mɔlu.
  status: draft
q4.prompt:
  fr: Vos voisins plantent leur riz cette semaine. Quand plantez-vous ?
  text: Wò aƒelikawo le woƒe mɔlu dom le kɔsiɖa sia me. Ɣekaɣi nàdo tɔwò?
  status: draft
q4.a:
  fr: Un mois après eux.
  text: Ɣleti ɖeka le wo megbe.
  status: draft
q4.b:
  fr: Dans les 2 semaines qui viennent.
  text: Le kɔsiɖa 2 siwo gbɔna me.
  status: draft
q4.c:
  fr: Après ma récolte de maïs.
  text: Ne meŋe nye bli vɔ.
  status: draft
q4.explanation:
  fr: Quand les champs sont décalés, les rats passent de l'un à l'autre.
  text: Ne womede agbleawo le ɣeyiɣi ɖeka me o la, alegeliwo tsoa ɖeka me yia bubu me.
  status: draft
q5.prompt:
  fr: On vous propose trois places dans la vallée. Laquelle prenez-vous ?
  text: Wofia teƒe etɔ̃ wò le balia me. Kae nàxɔ?
  status: draft
q5.a:
  fr: La pente douce et humide.
  text: Aga si ɖiɖi blewuu eye wòƒo tsi.
  status: draft
q5.b:
  fr: Le passage des grandes crues.
  text: Afi si tsiɖɔɖɔ gãwo tona.
  status: draft
q5.c:
  fr: Le bord sableux, facile à labourer.
  text: Eto, afi si ƒutake le, si ŋɔŋlɔ le bɔbɔe.
  status: draft
q5.explanation:
  fr: Le riz veut une eau calme, qui reste près de 5 mois.
  text: Mɔlu dia tsi si tɔ kpoo, si nɔa anyi abe ɣleti 5 ene.
  status: draft
q6.prompt:
  fr: Combien de temps avant la récolte le riz fleurit-il ?
  text: Ɣeyiɣi didi kae susɔna na nuŋeŋe ne mɔlu ƒo se?
  status: draft
q6.a:
  fr: Environ une semaine.
  text: Abe kɔsiɖa ɖeka ene.
  status: draft
q6.b:
  fr: Environ 30 jours.
  text: Abe ŋkeke 30 ene.
  status: draft
q6.c:
  fr: Environ 3 mois.
  text: Abe ɣleti 3 ene.
  status: draft
q6.explanation:
  fr: Après la fleur, le grain met un mois à mûrir. L'eau doit donc durer.
  text: Le seƒoƒoa megbe la, kua xɔa ɣleti ɖeka hafi ɖina. Eya ta ele be tsia nanɔ anyi didi.
  status: draft
q7.prompt:
  fr: La pluie s'arrête et le sol sèche pendant la floraison. Que risquez-vous ?
  text: Tsi dzudzɔ dzadza, eye anyigba ƒu esime mɔlua le se ƒom. Nu kae ate ŋu adzɔ ɖe dziwò?
  status: draft
q7.a:
  fr: D'avoir des tiges trop hautes.
  text: Mɔlua ƒe atiwo akɔ akpa.
  status: draft
q7.b:
  fr: De perdre seulement quelques feuilles.
  text: Aŋgba ʋɛ aɖewo koe mabu.
  status: draft
q7.c:
  fr: De récolter beaucoup de grains vides.
  text: Maxa ku ƒuƒlu geɖe.
  status: draft
q7.explanation:
  fr: Un riz qui a soif à la floraison ne remplit pas ses grains.
  text: Ne tsikɔ wu mɔlu esime wòle se ƒom la, eƒe kuwo meyɔna o.
  status: draft
q8.prompt:
  fr: Qu'est-ce qu'un bas-fond ?
  text: Nu kae nye bali?
  status: draft
q8.a:
  fr: Le creux humide d'une vallée.
  text: Teƒe si bɔbɔ ɖe anyi, eye wòƒoa tsi.
  status: draft
q8.b:
  fr: Une terre haute arrosée par la pluie.
  text: Teƒe si le dzi, si tsidzadza dea tsii.
  status: draft
q8.c:
  fr: Un champ alimenté par un grand canal.
  text: Agble si tsimɔ gã aɖe naa tsii.
  status: draft
q8.explanation:
  fr: L'eau de pluie descend et se rassemble dans le bas-fond.
  text: Ne tsi dza la, eɖiɖina va ƒoa ƒu ɖe bali me.
  status: draft
q9.prompt:
  fr: Vous voulez connaître la surface de votre parcelle. Comment faites-vous ?
  text: Èdi be yeanya yeƒe agblea ƒe lolome. Aleke nàwɔ?
  status: draft
q9.a:
  fr: Je l'estime à l'œil.
  text: Matsɔ ŋku abui.
  status: draft
q9.b:
  fr: Je la mesure avec une corde à nœuds.
  text: Madzidzee kple ka si ŋu kɔwo le.
  status: draft
q9.c:
  fr: Je prends le chiffre du voisin.
  text: Matsɔ aƒelika ƒe xexlẽme.
  status: draft
q9.explanation:
  fr: Une surface devinée fausse les quantités de semence et d'engrais. La corde donne la vraie mesure.
  text: Ne ɖe nèbu lolomea ko la, nuku kple aɖu ƒe agbɔsɔsɔ masɔ o. Ka lae naa dzidzeme vavãtɔ.
  status: draft
q10.prompt:
  fr: Un carré fait 10 m de côté. Quelle est sa surface ?
  text: Teƒe dzogoe ene aɖe ƒe axa ɖe sia ɖe nye mita 10. Aleke wòloloe?
  status: draft
q10.a:
  fr: Environ 100 m².
  text: Abe m² 100 ene.
  status: draft
q10.b:
  fr: Environ 40 m².
  text: Abe m² 40 ene.
  status: draft
q10.c:
  fr: Environ un hectare.
  text: Abe hectare ɖeka ene.
  status: draft
q10.explanation:
  fr: 10 m sur 10 m font 100 m². Un hectare est 100 fois plus grand.
  text: Mita 10 le didime kple mita 10 le kekeme nye m² 100. Hectare ɖeka lolo wu ema zi 100.
  status: draft
alt.dry-field:
  fr: Une rizière au sol craquelé, avec des épis dressés et vides, devant une cultivatrice inquiète.
  text: Mɔlugble si ƒe anyigba dze, eye mɔlua ƒe ta ƒuƒluwo le tsitre, le nyɔnu agbledela si tsi dzi la ŋgɔ.
  status: draft
alt.valley:
  fr: Une vallée en coupe, avec du riz sur le plateau sec, du riz dans le bas-fond inondé et un casier alimenté par un canal.
  text: "Bali si me woɖe fia: mɔlu le anyigba kɔkɔ ƒuƒui dzi, mɔlu le bali si me tsi xa ɖo me, eye tsimɔ le tsi nam casier ɖeka."
  status: draft
alt.ribbon:
  fr: Une main roule de la terre mouillée en boudin, avec une coche, et une autre laisse tomber du sable, avec une croix.
  text: Asi ɖeka le anyi si ƒo tsi mlim wòzu ka, kple dzesi nyui; ƒutake le gegem le asi bubu me, kple atitsoga.
  status: draft
alt.rotation:
  fr: Le même champ de plateau deux saisons de suite, d'abord en niébé, puis en riz, reliés par une flèche.
  text: "Agble ɖeka ma ke le anyigba kɔkɔ dzi le agbledeɣi eve siwo kplɔ wo nɔewo ɖo me: ayi gbã, emegbe mɔlu, eye aŋutrɔ le wo dome."
  status: draft
alt.rain-calendar:
  fr: Le riz du semis à la récolte sous une bande de pluie qui couvre la floraison, avec le nombre 30 entre la floraison et la récolte.
  text: Mɔlu tso esime woƒãe va ɖo nuŋeŋe; tsi le dzadzam va se ɖe eƒe seƒoƒo megbe, eye xexlẽme 30 le seƒoƒo kple nuŋeŋe dome.
  status: draft
alt.neighbours:
  fr: Des parcelles voisines au même stade, avec une coche, à côté d'une parcelle tardive isolée où courent des rats, avec une croix.
  text: Agble siwo te ɖe wo nɔewo ŋu tsi sɔsɔe, kple dzesi nyui; le wo xa la, alegeliwo le du dzi le agble ɖeka si tsi megbe me, kple atitsoga.
  status: draft
alt.soil-sand:
  fr: Une main ouverte porte du sable qui coule entre les doigts.
  text: Ƒutake le asi keke me, eye wòle gegem to asibidɛawo dome.
  status: draft
alt.soil-gravel:
  fr: Une main ouverte porte des miettes de terre mêlées de gravier.
  text: Anyi kakɛ siwo tsaka kple kpekuwo le asi keke me.
  status: draft
alt.soil-roll:
  fr: Une main ouverte porte un long boudin de terre lisse et courbé.
  text: Anyi si womli wòzu ka didi, si zrɔ̃ hebɔ la le asi keke me.
  status: draft
alt.thirsty-bags:
  fr: Deux rizières de même taille, l'une en eau avec une grande pile de sacs de paddy, l'autre au sol craquelé avec une petite pile.
  text: "Mɔlugble eve siwo lolo sɔ: tsi le ɖeka me, kple paddy kotoku geɖe; evelia ƒe anyigba dze, kple kotoku ʋɛ aɖewo."
  status: draft
alt.measuring:
  fr: Deux personnes tendent une corde à nœuds le long d'un carré de champ coté 10 m sur 10 m, marqué 100 m² au centre.
  text: Ame eve le ka si ŋu kɔwo le hem le agble dzogoe ene si nye mita 10 kple mita 10 la to, eye woŋlɔ m² 100 ɖe etitina.
  status: draft
