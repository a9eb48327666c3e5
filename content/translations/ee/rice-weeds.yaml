title:
  fr: Désherber à temps
  text: Gbeŋɔŋlɔ le ɣeyiɣia dzi
  status: draft
s1:
  fr: Les herbes lèvent avec le riz, et poussent plus vite que lui.
  text: Gbewo miena kple mɔlua ɖekae, eye wotsina kaba wunɛ.
  status: draft
s2:
  fr: Elles prennent son eau, sa lumière et son engrais.
  text: Woxɔa eƒe tsi, eƒe kekeli kple eƒe aɖu.
  status: draft
s3:
  fr: Quand elles le dépassent, le mal est déjà fait.
  text: Ne wokɔ wui la, nu gblẽ xoxo.
  status: draft
s4:
  fr: Sans désherbage, vous pouvez perdre 5 sacs sur 10, et parfois toute la récolte.
  text: Ne mèŋlɔ gbe o la, àte ŋu abu kotoku 5 le 10 me, eye ɣeaɖewoɣi nuŋeŋe bliboa.
  status: draft
s5:
  fr: Le riz souffre surtout quand il est jeune.
  text: Mɔlu kpea fu wu ne ele fɛ̃.
  status: draft
s6:
  fr: C'est vrai en bas-fond, en irrigué, et encore plus sur le plateau.
  text: Nenemae wòle le bali me, le agble si me wokplɔa tsi yina me, eye wògale nenema wu le anyigba kɔkɔ dzi.
  status: draft
s7:
  fr: Désherbez une première fois 2 à 3 semaines après le repiquage ou le semis direct.
  text: Ŋlɔ gbe zi gbãtɔ le kɔsiɖa 2 va ɖo 3 megbe, tso esime nèdo mɔluviawo alo nèƒã nu tẽe.
  status: draft
s8:
  fr: Recommencez 2 à 3 semaines plus tard.
  text: Gawɔe le kɔsiɖa 2 va ɖo 3 megbe.
  status: draft
s36:
  fr: Avec un riz de plateau à cycle court, désherbez au plus tôt.
  text: Ne èƒã anyigba kɔkɔ dzi mɔlu si ƒe cycle le kpuie la, ŋlɔ gbe kaba ale si nàte ŋui.
  status: draft
s9:
  fr: Désherbez chaque fois avant de donner l'urée.
  text: Ŋlɔ gbe ɣesiaɣi hafi nàde urée.
  status: draft
s10:
  fr: Réservez vos aides tôt, car tout le village désherbe en même temps.
  text: Ɖo ŋkeke kple wò kpeɖeŋutɔwo kaba, elabena kɔƒe bliboa ŋlɔa gbe le ɣeyiɣi ɖeka me.
  status: draft
s11:
  fr: Dans la boue molle, poussez entre les lignes une sarcleuse, un outil à roue dentée.
  text: Le ba bɔbɔe me la, tutu sarcleuse, si nye dɔwɔnu si ƒe afɔti to aɖu la, to fliawo dome.
  status: draft
s12:
  fr: Sur le plateau, passez à la daba.
  text: Le anyigba kɔkɔ dzi la, ŋlɔe kple kodzoe.
  status: draft
s13:
  fr: Finissez à la main autour des touffes.
  text: Tsɔ asi wu enu le touffe-awo ŋu.
  status: draft
s14:
  fr: Dans un casier bien plat, trois doigts d'eau freinent ensuite les nouvelles herbes.
  text: Emegbe, le casier si le gbadzaa nyuie me la, tsi asibidɛ etɔ̃ xea mɔ na gbe yeyewo.
  status: draft
s15:
  fr: Certaines herbes ressemblent beaucoup au riz.
  text: Gbe aɖewo ɖi mɔlu ŋutɔ.
  status: draft
s16:
  fr: Regardez l'endroit où la feuille quitte la tige.
  text: Kpɔ afi si aŋgba la dzo le atia ŋu le.
  status: draft
s17:
  fr: Le riz y porte une petite langue et deux oreilles poilues.
  text: Le afi ma la, aɖe sue ɖeka kple to eve siwo ŋu fu le la nɔa mɔlu ŋu.
  status: draft
s18:
  fr: Si cet endroit est lisse, ou si la tige a trois côtés, arrachez la plante.
  text: Ne teƒe ma zrɔ̃, alo ne axa etɔ̃ le atia ŋu la, ho gbea.
  status: draft
s19:
  fr: Sur le plateau, le striga, une herbe à petites fleurs, suce les racines du riz.
  text: Le anyigba kɔkɔ dzi la, striga, si nye gbe si ƒoa se suewo la, noa mɔlua ƒe kewo me tsi.
  status: draft
s20:
  fr: En bas-fond, une herbe à fleurs blanches fait de même.
  text: Le bali me la, gbe aɖe si ƒoa se ɣiwo hã wɔa nenema ke.
  status: draft
s21:
  fr: Arrachez-les avant qu'elles fassent des graines.
  text: Ho wo hafi woatse ku.
  status: draft
s34:
  fr: La saison suivante, apportez du compost et changez de culture.
  text: Le agbledeɣi si kplɔe ɖo me la, de compost, eye nàƒã nuku ƒomevi bubu si menye mɔlu o.
  status: draft
s22:
  fr: "Le riz sauvage repousse par ses tiges souterraines : déterrez-les."
  text: "Gbe me mɔlu gatona tso eƒe ati siwo le tome me: ku wo ɖa."
  status: draft
s23:
  fr: L'erreur, c'est de laisser les herbes arrachées sur la boue, où elles reprennent racine.
  text: Vodadaa enye be woagblẽ gbe siwo woho ɖe ba la dzi, afi si wogaƒoa ke le.
  status: draft
s24:
  fr: Sortez-les du casier, et nettoyez aussi les diguettes.
  text: Ɖe wo le casier la me, eye nàŋlɔ diguette-awo dzi hã.
  status: draft
s25:
  fr: Les herbicides sont des poisons contre les herbes.
  text: Atike siwo wua gbe la nye aɖi siwo wowɔ ɖe gbewo ŋu.
  status: draft
s35:
  fr: Plusieurs sont interdits au Togo, comme le glyphosate, le paraquat et l'atrazine.
  text: Se meɖe mɔ ɖe wo dometɔ geɖe ŋu le Togo o, abe glyphosate, paraquat kple atrazine ene.
  status: draft
s26:
  fr: Avant tout produit, voyez votre conseiller et écoutez la leçon sur les pesticides.
  text: Hafi nàzã atike ɖe sia ɖe la, kpɔ wò aɖaŋuɖola, eye nàɖo to nufiafia si ku ɖe agble atikewo ŋu.
  status: draft
s27:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s28:
  fr: Désherbez tôt, quand les herbes sont petites.
  text: Ŋlɔ gbe kaba, esime gbeawo le sue.
  status: draft
s29:
  fr: Passez au moins deux fois, toujours avant l'urée.
  text: Ŋlɔe zi eve teti, ɣesiaɣi do ŋgɔ na urée.
  status: draft
s30:
  fr: Sortez les herbes du champ avant qu'elles fassent des graines.
  text: Ɖe gbeawo le agblea me hafi woatse ku.
  status: draft
s31:
  fr: Au prochain désherbage, laissez un carré d'un grand pas de côté sans le nettoyer.
  text: Ne ègale gbe ŋlɔm la, gblẽ teƒe dzogoe ene si ƒe axa ɖe sia ɖe nye afɔɖeɖe gã ɖeka ɖi; mègaŋlɔe o.
  status: draft
s32:
  fr: Après 2 semaines, comparez ses tiges de riz avec celles d'à côté.
  text: Le kɔsiɖa 2 megbe la, tsɔ eƒe mɔlu ƒe atiwo sɔ kple esiwo le exa.
  status: draft
s33:
  fr: Puis nettoyez ce carré aussi.
  text: Emegbe ŋlɔ teƒe ma hã.
  status: draft
q1.prompt:
  fr: Vous avez repiqué il y a 2 semaines, et de petites herbes sortent. Que faites-vous ?
  text: Èdo mɔluviawo kɔsiɖa 2 enye esia, eye gbe suewo le dodom. Nu ka nàwɔ?
  status: draft
q1.a:
  fr: J'attends qu'elles grandissent.
  text: Malala be woatsi.
  status: draft
q1.b:
  fr: Je donne d'abord l'urée.
  text: Made urée gbã.
  status: draft
q1.c:
  fr: Je désherbe.
  text: Maŋlɔ gbe.
  status: draft
q1.explanation:
  fr: Petites, les herbes s'enlèvent vite et ont encore fait peu de mal.
  text: Ne gbeawo le sue la, woɖea wo kaba, eye womegblẽ nu boo haɖe o.
  status: draft
q2.prompt:
  fr: Vous regardez trois tiges de près. Laquelle est du riz ?
  text: Èle ati etɔ̃ kpɔm tsitotsito. Kae nye mɔlu?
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
  fr: Seul le riz porte ici une petite langue et deux oreilles poilues. Ces herbes sont lisses.
  text: Mɔlu ɖeɖe ko ŋue aɖe sue kple to eve siwo ŋu fu le nɔna le afi sia. Gbe siawo zrɔ̃.
  status: draft
q3.prompt:
  fr: Vous finissez le premier désherbage. Quand faites-vous le deuxième ?
  text: Èle gbeŋɔŋlɔ gbãtɔ nu wum. Ɣekaɣi nàwɔ evelia?
  status: draft
q3.a:
  fr: Dans 2 à 3 semaines.
  text: Le kɔsiɖa 2 va ɖo 3 megbe.
  status: draft
q3.b:
  fr: À la floraison.
  text: Ne mɔlua le se ƒom.
  status: draft
q3.c:
  fr: Quand les herbes dépassent le riz.
  text: Ne gbeawo kɔ wu mɔlua.
  status: draft
q3.explanation:
  fr: Le deuxième passage garde le champ propre pendant que le riz est jeune.
  text: Gbeŋɔŋlɔ evelia nana agblea me kɔna esime mɔlua le fɛ̃.
  status: draft
q4.prompt:
  fr: Vous avez arraché des herbes dans un casier boueux. Où les mettez-vous ?
  text: Èho gbewo le casier si me ba le me. Afi ka nàda wo ɖo?
  status: draft
q4.a:
  fr: Je les pose sur la boue.
  text: Mada wo ɖe ba la dzi.
  status: draft
q4.b:
  fr: Je les laisse au pied du riz.
  text: Magblẽ wo ɖe mɔlua gɔme.
  status: draft
q4.c:
  fr: Je les emporte hors du casier.
  text: Matsɔ wo ado goe le casier la me.
  status: draft
q4.explanation:
  fr: Posées sur la boue, les herbes reprennent racine.
  text: Ne woda gbeawo ɖe ba dzi la, wogaƒoa ke.
  status: draft
q5.prompt:
  fr: Le striga commence à fleurir dans votre riz de plateau. Que faites-vous ?
  text: Striga dze seƒoƒo gɔme le wò anyigba kɔkɔ dzi mɔlu me. Nu ka nàwɔ?
  status: draft
q5.a:
  fr: Je l'arrache aussitôt.
  text: Mahoe enumake.
  status: draft
q5.b:
  fr: J'attends qu'il sèche sur pied.
  text: Malala be wòaƒu ɖe tsitre.
  status: draft
q5.c:
  fr: Je l'enlèverai après la récolte.
  text: Maɖee ɖa le nuŋeŋe megbe.
  status: draft
q5.explanation:
  fr: Arraché avant ses graines, le striga reviendra moins l'an prochain.
  text: Ne woho striga hafi wòtse ku la, edzi aɖe akpɔtɔ le ƒe si gbɔna me.
  status: draft
q6.prompt:
  fr: Au marché, on vous propose du glyphosate contre les herbes. Que faites-vous ?
  text: Le asime la, wodi be yewoadzra glyphosate na wò ɖe gbewo ŋu. Nu ka nàwɔ?
  status: draft
q6.a:
  fr: J'en essaie un peu.
  text: Mate sue aɖe kpɔ.
  status: draft
q6.b:
  fr: Je refuse d'en acheter.
  text: Nyemalɔ̃ aƒlee o.
  status: draft
q6.c:
  fr: Je le prends pour les diguettes.
  text: Maxɔe na diguette-awo.
  status: draft
q6.explanation:
  fr: Le glyphosate est interdit au Togo, comme le paraquat et l'atrazine.
  text: Se meɖe mɔ ɖe glyphosate ŋu le Togo o; nenema ke paraquat kple atrazine hã.
  status: draft
q7.prompt:
  fr: Après la sarcleuse, des herbes restent contre les touffes. Que faites-vous ?
  text: Le sarcleuse la megbe la, gbe aɖewo tsi touffe-awo ŋu. Nu ka nàwɔ?
  status: draft
q7.a:
  fr: Je les laisse pousser.
  text: Mana woatsi.
  status: draft
q7.b:
  fr: Je les arrache toutes à la main.
  text: Matsɔ asi aho wo katã.
  status: draft
q7.c:
  fr: Je donne plus d'urée au riz.
  text: Made urée geɖe wu na mɔlua.
  status: draft
q7.explanation:
  fr: La sarcleuse nettoie entre les lignes. La main finit autour du riz.
  text: Sarcleuse ŋlɔa fliawo dome. Asi wua enu le mɔlua ŋu.
  status: draft
q8.prompt:
  fr: Quand les herbes font-elles le plus de mal ?
  text: Ɣekaɣie gbewo gblẽa nu wu?
  status: draft
q8.a:
  fr: Quand le riz est jeune.
  text: Ne mɔlua le fɛ̃.
  status: draft
q8.b:
  fr: Quand les grains jaunissent.
  text: Ne kuawo le aŋgbaɖiɖi wɔm.
  status: draft
q8.c:
  fr: Pendant la semaine de la récolte.
  text: Le nuŋeŋe ƒe kɔsiɖa me.
  status: draft
q8.explanation:
  fr: Le jeune riz se défend mal contre des herbes qui poussent vite.
  text: Mɔlu fɛ̃ metea ŋu ʋlia eɖokui ta nyuie tso gbe siwo tsina kaba si me o.
  status: draft
q9.prompt:
  fr: Qu'est-ce qui freine les nouvelles herbes dans un casier ?
  text: Nu kae xea mɔ na gbe yeyewo le casier me?
  status: draft
q9.a:
  fr: Un sol à sec.
  text: Anyigba ƒuƒui.
  status: draft
q9.b:
  fr: Trois doigts d'eau.
  text: Tsi asibidɛ etɔ̃.
  status: draft
q9.c:
  fr: Un apport d'urée en plus.
  text: Urée bubu dede kpee.
  status: draft
q9.explanation:
  fr: Sous une eau mince et régulière, beaucoup d'herbes lèvent mal.
  text: Le tsi sue si nɔa anyi ɖaa te la, gbe geɖe memiena nyuie o.
  status: draft
q10.prompt:
  fr: Comment vous débarrassez-vous du riz sauvage ?
  text: Aleke nàwɔ aɖe gbe me mɔlu ɖa?
  status: draft
q10.a:
  fr: Je coupe ses feuilles.
  text: Malã eƒe aŋgbawo.
  status: draft
q10.b:
  fr: Je le couche dans la boue.
  text: Matsɔe amlɔ ba me.
  status: draft
q10.c:
  fr: Je déterre ses tiges souterraines.
  text: Maku eƒe ati siwo le tome la ɖa.
  status: draft
q10.explanation:
  fr: Le riz sauvage repousse à partir des tiges restées sous terre.
  text: Gbe me mɔlu gatona tso ati siwo tsi tome la me.
  status: draft
alt.choked:
  fr: Des plants de riz minces et pâles, dépassés par de hautes herbes dont les racines, vues en coupe, entourent les leurs.
  text: Gbe kɔkɔwo kɔ wu mɔluvi siwo le lɛe hefu; le anyigba si me woɖe fia me la, gbeawo ƒe kewo ƒo xlã mɔlua tɔwo.
  status: draft
alt.lost-bags:
  fr: Une rizière propre avec 10 sacs, à côté d'une rizière envahie d'herbes avec 5 sacs.
  text: Mɔlugble si me kɔ kple kotoku 10, le mɔlugble si me gbe yɔ kple kotoku 5 xa.
  status: draft
alt.two-weedings:
  fr: Deux stades du riz, marqués 1 et 2, où une daba coupe de toutes petites herbes entre les lignes.
  text: Mɔlu ƒe tsitsi ƒe akpa eve siwo ŋu woŋlɔ 1 kple 2 ɖo; kodzoe le gbe suesuewo ŋlɔm le fliawo dome.
  status: draft
alt.weeder:
  fr: Une cultivatrice en bottes pousse une sarcleuse à roue dentée entre deux lignes de riz, dans la boue.
  text: Nyɔnu agbledela si do bottes le sarcleuse si ƒe afɔti to aɖu tutum le mɔlu ƒe fli eve dome, le ba me.
  status: draft
alt.collars:
  fr: Deux tiges agrandies au départ de la feuille, le riz avec sa languette et deux oreilles poilues, coché, et une herbe toute lisse, barrée.
  text: "Ati eve siwo woɖe fia wololo le afi si aŋgba dzo le: mɔlu kple eƒe aɖe sue kple to eve siwo ŋu fu le, kple dzesi nyui, kple gbe si zrɔ̃ keŋ, kple atitsoga."
  status: draft
alt.striga:
  fr: Un striga aux petites fleurs mauves, accroché sous terre aux racines d'un plant de riz chétif.
  text: Striga si ƒo se sue mauve-wo la lé ɖe mɔluvi ɖiku aɖe ƒe kewo ŋu le tome.
  status: draft
alt.collar-ears:
  fr: Une tige ronde, avec une languette et deux oreilles poilues au départ de la feuille.
  text: Ati nogo, kple aɖe sue kple to eve siwo ŋu fu le, le afi si aŋgba dzo le.
  status: draft
alt.collar-smooth:
  fr: Une tige ronde, toute lisse au départ de la feuille.
  text: Ati nogo si zrɔ̃ keŋ le afi si aŋgba dzo le.
  status: draft
alt.collar-triangle:
  fr: Une tige lisse, coupée pour montrer ses trois côtés.
  text: Ati zɔzrɔ̃e si wolã be woaɖe eƒe axa etɔ̃awo afia.
  status: draft
alt.carry-out:
  fr: Des herbes arrachées reprennent racine sur la boue, avec une croix, et une cultivatrice les emporte hors du casier dans une bassine, avec une coche.
  text: Gbe siwo woho la gale ke ƒom le ba dzi, kple atitsoga; nyɔnu agbledela le wo tsɔm le gagba me le dodom le casier la me, kple dzesi nyui.
  status: draft
alt.test-square:
  fr: Dans une rizière propre aux grosses touffes, un carré coté 1 m entre quatre piquets garde ses herbes et un riz maigre.
  text: Le mɔlugble si me kɔ, si ƒe touffe-wo lolo me la, gbewo kple mɔlu ɖiku gale teƒe dzogoe ene si nye mita 1 le piquet ene dome.
  status: draft
