title:
  fr: Récolter et battre
  text: Mɔlu xaxa kple eƒoƒo
  status: draft
s1:
  fr: Votre riz est mûr, mais les aides et la bâche ne sont pas là.
  text: Wò mɔlua ɖi, gake kpeɖeŋutɔawo kple bâche la meli o.
  status: draft
s2:
  fr: Chaque jour, des grains tombent et les oiseaux se servent.
  text: Gbe sia gbe la, kuwo gena, eye xewo ɖua wo.
  status: draft
s3:
  fr: Des mois de travail se perdent ainsi, en bas-fond, en irrigué ou sur le plateau.
  text: Aleae ɣleti geɖe ƒe dɔ bunae, le bali me, le agble si me wokplɔa tsi yina me alo le anyigba kɔkɔ dzi.
  status: draft
s4:
  fr: Coupé trop tôt, le riz donne des grains légers, blancs comme la craie.
  text: Ne wolã mɔlua kaba akpa la, eƒe kuwo nɔa wodzoe, eye wofuna abe ɣe (craie) ene.
  status: draft
s5:
  fr: Coupé trop tard, il se fend, puis se casse au moulin.
  text: Ne wolãe tsi megbe akpa la, eme dzena, eye emegbe wòŋena le moulin me.
  status: draft
s6:
  fr: Vous avez alors moins de sacs, et chaque sac se vend moins cher.
  text: Ekema wò kotokuwo dzi ɖena kpɔtɔna, eye kotoku ɖe sia ɖe ƒe asi hã ɖiɖina.
  status: draft
s31:
  fr: Prenons l'exemple d'un sac de riz de 25 kg, en 2020.
  text: Na míatsɔ mɔlu kotoku kg 25 ɖeka awɔ kpɔɖeŋu, le ƒe 2020 me.
  status: draft
s32:
  fr: En grains cassés, il valait 3 000 francs de moins.
  text: Ne kuawo ŋe la, franc 3 000 ɖena le eƒe asi dzi.
  status: draft
s7:
  fr: Le riz est prêt environ 30 jours après la floraison.
  text: Mɔlu sɔa gbe abe ŋkeke 30 ene le eƒe seƒoƒo megbe.
  status: draft
s8:
  fr: Regardez les grains, car les feuilles peuvent rester vertes.
  text: Kpɔ kuawo, elabena aŋgbawo ate ŋu aganɔ gbemu.
  status: draft
s9:
  fr: Coupez quand 8 grains sur 10 ont la couleur de la paille.
  text: Lãe ne ku 8 le 10 me ƒe amadede le abe gbe ƒuƒu tɔ ene.
  status: draft
s10:
  fr: "Pressez aussi les grains du bas de l'épi : ils doivent être fermes."
  text: "Miã ku siwo le mɔlua ƒe ta gɔme hã kpɔ: ele be woasẽ."
  status: draft
s11:
  fr: Réservez vos aides, vos sacs et votre bâche 10 jours avant la récolte.
  text: Wɔ ɖoɖo ɖe wò kpeɖeŋutɔwo, wò kotokuwo kple wò bâche ŋu ŋkeke 10 do ŋgɔ na nuŋeŋe.
  status: draft
s12:
  fr: Le matin de la récolte, attendez que la rosée sèche.
  text: Le nuŋeŋe ƒe ŋkekea ƒe ŋdi la, lala be zãmua naƒu.
  status: draft
s13:
  fr: Coupez à 5 ou 10 cm du sol, au plus la largeur d'une main.
  text: Lãe cm 5 alo 10 tso anyigba; megawu asiƒome ɖeka o.
  status: draft
s14:
  fr: Posez les gerbes, les paquets de riz coupé, sur une bâche, jamais dans la boue.
  text: Da bablawo, si nye mɔlu si wolã hebla la, ɖe bâche dzi; mègada wo ɖe ba me gbeɖe o.
  status: draft
s15:
  fr: Battez le riz le jour même, pour séparer les grains de la paille.
  text: Ƒo mɔlua gbe ma gbe ke, be kuawo naɖe le gbe ƒuƒua ŋu.
  status: draft
s16:
  fr: Placez-vous au milieu d'une grande bâche, qui reçoit les grains sans terre ni cailloux.
  text: Nɔ bâche gã titina; eyae axɔ kuawo, anyi alo kpeku manɔmee.
  status: draft
s17:
  fr: Vannez aussitôt, pour chasser les débris et les grains vides.
  text: Gbɔe enumake, be nàɖe gbeɖuɖɔwo kple ku ƒuƒluwo ɖa.
  status: draft
s33:
  fr: Gardez chaque variété à part.
  text: Da ƒomevi ɖe sia ɖe ɖe vovo.
  status: draft
s18:
  fr: Avec une batteuse, éloignez les enfants et ne portez aucun habit flottant.
  text: Ne èle batteuse zãm la, na ɖeviwo nate ɖa, eye mègado awu si keke le yaa nu o.
  status: draft
s19:
  fr: L'erreur, c'est d'entasser les gerbes en attendant la batteuse.
  text: Vodadaa enye be woaƒo kɔ bablawo anɔ batteuse lalam.
  status: draft
s20:
  fr: Le tas chauffe, et les grains peuvent se tacher en un seul jour.
  text: Kɔa xɔa dzo, eye ɖiƒoƒo ate ŋu adze kuawo ŋu le ŋkeke ɖeka ko me.
  status: draft
s21:
  fr: Coupez seulement ce que vous pouvez battre dans la journée.
  text: Lã esi nàte ŋu aƒo le ŋkeke ma dzi la ko.
  status: draft
s22:
  fr: Ne laissez pas non plus le riz sécher sur pied pendant l'harmattan.
  text: Mègagblẽ mɔlua ɖi wòaƒu ɖe tsitre le pepi me hã o.
  status: draft
s23:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s24:
  fr: Coupez quand 8 grains sur 10 sont jaunes.
  text: Lãe ne ku 8 le 10 me wɔ aŋgbaɖiɖi.
  status: draft
s25:
  fr: Battez le jour même de la coupe.
  text: Ƒoe gbe si gbe nèlãe.
  status: draft
s26:
  fr: Travaillez toujours sur une bâche propre.
  text: Wɔ dɔ le bâche dzadzɛ dzi ɣesiaɣi.
  status: draft
s27:
  fr: Quand votre riz jaunit, prenez quelques épis à plusieurs endroits du champ.
  text: Ne wò mɔlua le aŋgbaɖiɖi wɔm la, tsɔ eƒe ta aɖewo tso agblea me teƒe vovovowo.
  status: draft
s28:
  fr: Détachez les grains, mélangez-les et prenez-en 100 au hasard.
  text: Ɖe kuawo le wo ŋu, tsaka wo, eye nàtsɔ 100 tiatia manɔmee.
  status: draft
s29:
  fr: Si 80 sont jaunes, il est temps de récolter.
  text: Ne 80 wɔ aŋgbaɖiɖi la, nuŋeŋe ƒe ɣeyiɣi de.
  status: draft
s30:
  fr: Sinon, recommencez dans 2 ou 3 jours.
  text: Ne menye nenema o la, gawɔe le ŋkeke 2 alo 3 megbe.
  status: draft
q1.prompt:
  fr: Vous regardez les épis de trois casiers. Lequel est bon à couper ?
  text: Èle casier etɔ̃ me mɔlu ƒe tawo kpɔm. Kae sɔ be woalã?
  status: draft
q1.a:
  fr: Cet épi.
  text: Mɔlu ƒe ta sia.
  status: draft
q1.b:
  fr: Cet épi.
  text: Mɔlu ƒe ta sia.
  status: draft
q1.c:
  fr: Cet épi.
  text: Mɔlu ƒe ta sia.
  status: draft
q1.explanation:
  fr: Avec 8 grains jaunes sur 10, l'épi est plein et ne perd pas encore ses grains.
  text: Ne ku 8 le 10 me wɔ aŋgbaɖiɖi la, mɔlua ƒe ta yɔ, eye eƒe kuwo mele gegem haɖe o.
  status: draft
q2.prompt:
  fr: Les grains sont jaunes et fermes, mais les feuilles restent vertes. Que faites-vous ?
  text: Kuawo wɔ aŋgbaɖiɖi hesẽ, gake aŋgbawo gale gbemu. Nu ka nàwɔ?
  status: draft
q2.a:
  fr: Je récolte.
  text: Maxae.
  status: draft
q2.b:
  fr: J'attends que les feuilles sèchent.
  text: Malala be aŋgbawo naƒu.
  status: draft
q2.c:
  fr: Je remets de l'eau dans le casier.
  text: Magbugbɔ tsi ade casier la me.
  status: draft
q2.explanation:
  fr: C'est le grain qui donne le signal. Les feuilles peuvent rester vertes.
  text: Kuae naa dzesia. Aŋgbawo ate ŋu aganɔ gbemu.
  status: draft
q3.prompt:
  fr: Vous arrivez pour couper, et le riz est couvert de rosée. Que faites-vous ?
  text: Èva be yealã mɔlua, eye zãmu le eŋu. Nu ka nàwɔ?
  status: draft
q3.a:
  fr: Je coupe aussitôt.
  text: Malãe enumake.
  status: draft
q3.b:
  fr: J'attends que la rosée sèche.
  text: Malala be zãmua naƒu.
  status: draft
q3.c:
  fr: Je coupe et j'entasse les gerbes mouillées.
  text: Malãe, eye maƒo kɔ babla siwo ƒo tsi.
  status: draft
q3.explanation:
  fr: Des gerbes mouillées chauffent vite et se battent mal.
  text: Babla siwo ƒo tsi la xɔa dzo kaba, eye wo ƒoƒo sesẽna.
  status: draft
q4.prompt:
  fr: Votre champ est trop grand pour être battu en un jour. Comment faites-vous ?
  text: Wò agblea lolo akpa be woaƒo eƒe mɔlu le ŋkeke ɖeka me. Aleke nàwɔ?
  status: draft
q4.a:
  fr: Je coupe tout et j'entasse.
  text: Malã wo katã aƒo kɔe.
  status: draft
q4.b:
  fr: Je coupe chaque jour ce que je peux battre.
  text: Gbe sia gbe la, malã esi mate ŋu aƒo.
  status: draft
q4.c:
  fr: Je laisse sécher un mois sur pied.
  text: Mana wòaƒu ɖe tsitre ɣleti ɖeka.
  status: draft
q4.explanation:
  fr: En tas, les gerbes chauffent. Trop longtemps sur pied, les grains tombent.
  text: Ne woƒo kɔ bablawo la, woxɔa dzo. Ne mɔlua nɔ tsitre didi akpa la, kuawo gena.
  status: draft
q5.prompt:
  fr: Vos gerbes sont coupées. Où les battez-vous ?
  text: Èlã wò bablawo vɔ. Afi ka nàƒo wo le?
  status: draft
q5.a:
  fr: Sur la terre bien balayée.
  text: Le anyigba si wokplɔ nyuie dzi.
  status: draft
q5.b:
  fr: Sur une bâche.
  text: Le bâche dzi.
  status: draft
q5.c:
  fr: Sur le bord de la route.
  text: Le mɔ to.
  status: draft
q5.explanation:
  fr: La bâche garde tous les grains, sans terre ni cailloux.
  text: Bâche la léa kuawo katã, anyi alo kpeku manɔmee.
  status: draft
q6.prompt:
  fr: La batteuse tourne, et des enfants s'approchent. Que faites-vous ?
  text: Batteuse la le dɔ wɔm, eye ɖeviwo le tetem ɖe eŋu. Nu ka nàwɔ?
  status: draft
q6.a:
  fr: Je les laisse regarder.
  text: Mana woakpɔe.
  status: draft
q6.b:
  fr: Je leur demande de passer les gerbes.
  text: Mabia tso wo si be woatsɔ bablawo nam.
  status: draft
q6.c:
  fr: Je les éloigne de la machine.
  text: Mana woate ɖa tso mɔ̃a gbɔ.
  status: draft
q6.explanation:
  fr: Une batteuse peut attraper une main ou un habit en un instant.
  text: Batteuse ate ŋu alé asi alo awu zi ɖeka kpoyi.
  status: draft
q7.prompt:
  fr: Vous récoltez deux variétés la même semaine. Comment les battez-vous ?
  text: Èle ƒomevi eve xam le kɔsiɖa ɖeka me. Aleke nàƒo woe?
  status: draft
q7.a:
  fr: Séparément, l'une après l'autre.
  text: Ɖe vovo, ɖeka le evelia yome.
  status: draft
q7.b:
  fr: Ensemble, en un seul tas.
  text: Ɖekae, le kɔ ɖeka me.
  status: draft
q7.c:
  fr: Ensemble, et le moulin triera.
  text: Ɖekae, eye moulin atia wo me.
  status: draft
q7.explanation:
  fr: Chaque variété reste à part, pour donner un riz régulier.
  text: Ƒomevi ɖe sia ɖe nɔa vovo, ale be mɔlua nanɔ sɔsɔe.
  status: draft
q8.prompt:
  fr: Qu'arrive-t-il au riz coupé trop tard ?
  text: Nu kae dzɔna ɖe mɔlu si wolã tsi megbe akpa dzi?
  status: draft
q8.a:
  fr: Il se casse au moulin.
  text: Eŋena le moulin me.
  status: draft
q8.b:
  fr: Il remplit plus de sacs.
  text: Eyɔa kotoku geɖe wu.
  status: draft
q8.c:
  fr: Il donne plus de grains entiers.
  text: Enaa ku blibo geɖe wu.
  status: draft
q8.explanation:
  fr: Le grain trop sec se fend au champ, puis se brise au moulin.
  text: Ku si ƒu akpa la me dzena le agble me, eye emegbe wòŋena le moulin me.
  status: draft
q9.prompt:
  fr: Combien de temps après la floraison le riz est-il prêt ?
  text: Ɣeyiɣi didi kae mɔlu xɔna le eƒe seƒoƒo megbe hafi sɔa gbe?
  status: draft
q9.a:
  fr: Environ une semaine.
  text: Abe kɔsiɖa ɖeka ene.
  status: draft
q9.b:
  fr: Environ 2 mois.
  text: Abe ɣleti 2 ene.
  status: draft
q9.c:
  fr: Environ 30 jours.
  text: Abe ŋkeke 30 ene.
  status: draft
q9.explanation:
  fr: Le grain met environ un mois à se remplir. Vérifiez ensuite sa couleur.
  text: Kua xɔa abe ɣleti ɖeka ene hafi yɔna. Emegbe kpɔ eƒe amadede ɖa.
  status: draft
q10.prompt:
  fr: Sur 100 grains, vous en comptez 50 jaunes. Que faites-vous ?
  text: Le ku 100 me la, èxlẽ 50 siwo wɔ aŋgbaɖiɖi. Nu ka nàwɔ?
  status: draft
q10.a:
  fr: Je coupe aujourd'hui.
  text: Malãe egbe.
  status: draft
q10.b:
  fr: Je reviens dans un mois.
  text: Matrɔ ava le ɣleti ɖeka megbe.
  status: draft
q10.c:
  fr: Je recompte dans quelques jours.
  text: Magaxlẽ wo le ŋkeke ʋɛ aɖewo megbe.
  status: draft
q10.explanation:
  fr: Il est encore trop tôt. Attendez 80 grains jaunes sur 100.
  text: Ɣeyiɣia mede haɖe o. Lala be ku 80 le 100 me nawɔ aŋgbaɖiɖi.
  status: draft
alt.shedding:
  fr: Des épis trop secs perdent leurs grains sur le sol, où des oiseaux les picorent.
  text: Mɔlu ƒe ta siwo ƒu akpa ƒe kuwo le gegem ɖe anyigba, eye xewo le wo fɔm.
  status: draft
alt.three-stages:
  fr: Trois épis, vert, doré et desséché, au-dessus de leur riz décortiqué, crayeux, entier et brisé, avec une coche sur le doré.
  text: "Mɔlu ƒe ta etɔ̃, gbemutɔ, esi le abe sika ene kple esi ƒu akpa, le woƒe ku siwo ŋu woɖe tsro le tame: esiwo le abe ɣe (craie) ene, blibowo kple esiwo ŋe; dzesi nyui le esi le abe sika ene ŋu."
  status: draft
alt.ripe-panicle:
  fr: Une main soutient un épi de riz doré et courbé, au-dessus d'une rangée de 8 grains jaunes et 2 grains verts.
  text: Asi lé mɔlu ƒe ta si bɔbɔ, si le abe sika ene, le ku aŋgbaɖiɖi 8 kple ku gbemu 2 ƒe fli tame.
  status: draft
alt.sickle:
  fr: Une cultivatrice coupe le riz à la faucille, à une hauteur cotée 5 à 10 cm, près de gerbes posées sur une bâche.
  text: Nyɔnu agbledela le mɔlu lãm kple nuŋehɛ, cm 5 va ɖo 10 tso anyigba, le babla siwo le bâche dzi gbɔ.
  status: draft
alt.threshing:
  fr: Deux adultes battent des gerbes sur un tonneau, au milieu d'une large bâche qui reçoit tous les grains.
  text: Ame tsitsi eve le bablawo ƒom ɖe tonneau dzi, le bâche gã si le kuawo katã xɔm la titina.
  status: draft
alt.hot-stack:
  fr: Un grand tas de gerbes en coupe, dont le cœur chaud montre des grains brunis, avec une croix.
  text: Bablawo ƒe kɔ gã si me woɖe fia; etitina xɔ dzo, eye kuawo zu kɔdzẽ, kple atitsoga.
  status: draft
alt.head-green:
  fr: Un épi aux grains presque tous verts.
  text: Mɔlu ƒe ta si ƒe kuwo katã kloe le gbemu.
  status: draft
alt.head-yellow:
  fr: Un épi courbé, aux grains jaunes, avec quelques grains verts à la base.
  text: Mɔlu ƒe ta si bɔbɔ, si ƒe kuwo wɔ aŋgbaɖiɖi, kple ku gbemu ʋɛ aɖewo le egɔme.
  status: draft
alt.head-shed:
  fr: Un épi brun et sec, auquel il manque beaucoup de grains.
  text: Mɔlu ƒe ta kɔdzẽ si ƒu, si ƒe ku geɖe ge.
  status: draft
