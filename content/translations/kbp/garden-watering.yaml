title:
  fr: Bien arroser
  text: Lɩm mɩzʋʋ camɩyɛ
  status: draft
s1:
  fr: Vous arrosez chaque jour, mais vos plants ont encore soif.
  text: Ŋmɩzɩɣ lɩm paa evemiye nɖɩ, ɛlɛ lɔkɔtʋ wɛ ña-tɩŋ ɖɔɖɔ.
  status: draft
s2:
  fr: Souvent, l'eau mouille seulement le dessus de la terre.
  text: Ɖoŋ ɖoŋ lɛ, tɛtʋ yɔɔ ɖeke lɩm talɩɣ.
  status: draft
s3:
  fr: En dessous, les racines restent au sec.
  text: Tɛtʋ tɛɛ lɛ, lila eehikiɣ lɩm.
  status: draft
s4:
  fr: Un plant de tomate qui a soif perd ses fleurs et gâte ses fruits.
  text: Yee lɔkɔtʋ ɛwɛ tomaatɩ tɩʋ yɔ, kɩ-hɛtʋ tɔlʋʋ nɛ ki-pee wɛɛkɩɣ.
  status: draft
s5:
  fr: Par exemple, un panier de tomates se vend 6 000 francs.
  text: Ɖɩkpaɣ ɛzɩ pɛpɛdɩɣ tomaatɩ panier kʋɖʋm 6 000 francs.
  status: draft
s6:
  fr: Trois paniers perdus, ce sont 18 000 francs en moins.
  text: Yee ŋlesi panier waa naadozo yɔ, ŋlesi 18 000 francs.
  status: draft
s7:
  fr: Avant d'arroser, enfoncez tout un doigt dans la terre.
  text: Pʋcɔ nɛ ŋmɩzɩ lɩm lɛ, ɖʋzɩ niye kʋɖʋmɖɩyɛ tɩŋa tɛtʋ taa.
  status: draft
s8:
  fr: Si le fond est sec, prenez votre arrosoir de 10 litres.
  text: Yee tɛtʋ tɛɛ ɛwɩlaa yɔ, kpaɣ ña-arrosoir litres 10 ñɩŋgʋ.
  status: draft
s9:
  fr: Voici l'eau qu'il faut à une planche de 10 m², dix grands pas sur un.
  text: Cɔna lɩm mbʋ planche 10 m² ñɩŋgʋ pɔzʋʋ yɔ. Kɩ-ɖaɣlɩkɩŋ kɛ grand pas hiu, kɩ-walanzɩ kɛ grand pas kʋɖʋm.
  status: draft
s10:
  fr: Par temps sec, donnez aux jeunes plants 3 à 4 arrosoirs par jour.
  text: Yee tɛʋ ɛfɛyɩ yɔ, ha tɩŋ cikpeŋ arrosoir waa 3 nɛ piwolo 4 paa evemiye nɖɩ.
  status: draft
s11:
  fr: Quand ils sont grands, donnez 6 à 8 arrosoirs par jour à la planche.
  text: Yee ɩpaɣlaa yɔ, ha planche arrosoir waa 6 nɛ piwolo 8 paa evemiye nɖɩ.
  status: draft
s35:
  fr: "Pendant l'harmattan, la terre sèche plus vite : vérifiez plus souvent."
  text: Harmattan alɩwaatʋ taa, tɛtʋ wɩlɩɣ lɔŋ pɩkɩlɩ. Cɔna-tʋ ɖoŋ ɖoŋ pɩkɩlɩ.
  status: draft
s12:
  fr: Arrosez le matin, au pied des plants.
  text: Mɩzɩ lɩm tanaŋ tɛɛ, tɩŋ tɛɛ.
  status: draft
s13:
  fr: Des feuilles mouillées la nuit tombent vite malades.
  text: Yee lɩm ɛwɛ hatʋ yɔɔ ɖoo taa yɔ, kʋdɔŋ kpaɣ-tʋ lɔŋ.
  status: draft
s14:
  fr: Sur le sable, partagez l'eau entre le matin et le milieu de l'après-midi.
  text: "Kañɩŋa yɔɔ lɛ, tayɩ lɩm : hɔɔlʋʋ tanaŋ tɛɛ, nɛ hɔɔlʋʋ wɩsɩ wɛlʋʋ hɛkʋ taa."
  status: draft
s15:
  fr: La tomate demande plus d'eau dès ses premières fleurs.
  text: Tomaatɩ kajalaɣ hɛtʋ lɩɣ lɛ, kɩpɔzʋʋ lɩm pɩkɩlɩ.
  status: draft
s16:
  fr: Pour l'oignon, arrêtez d'arroser 1 à 2 semaines avant la récolte.
  text: Yee pɩkazɩ kpɩtaʋ 1 nɛ piwolo 2 se ŋkʋm oignon yɔ, taatasɩ lɩm mɩzʋʋ.
  status: draft
s17:
  fr: Couvrez la terre de paille sèche, pour la garder humide.
  text: Huuzi tɛtʋ yɔɔ nɛ ñɩtʋ kɩwɩlɩtʋ, nɛ pɩsa nɛ tɛtʋ ɖɔkɩ lɩm.
  status: draft
s18:
  fr: Mettez 5 cm de paille, soit trois doigts d'épaisseur.
  text: Ɖʋ ñɩtʋ kɩwɩlɩtʋ nɛ tɩ-kɩkʋyɩŋ talɩ 5 cm, ɛzɩ niwee naadozo yɔ.
  status: draft
s19:
  fr: La paille ne doit pas toucher les tiges.
  text: Taayele nɛ ñɩtʋ kɩwɩlɩtʋ tukuni tige waa.
  status: draft
s20:
  fr: N'arrosez jamais avec l'eau des caniveaux ou des égouts.
  text: Taamɩzɩ caniveau taa lɩm yaa kʋzɔɔtʋ lɩm kaʋ.
  status: draft
s21:
  fr: Ne prenez jamais un bidon ou un arrosoir qui a contenu un pesticide.
  text: Taakpaɣ kaʋ bidon yaa arrosoir ŋgʋ kɩ-taa pesticide kaawɛɛ yɔ.
  status: draft
s22:
  fr: Même lavé, il garde du poison.
  text: Paa pañalɩ-kʋ yɔ, sɔtʋ kazɩɣ kɩ-taa.
  status: draft
s23:
  fr: Couvrez votre puits, car un enfant peut y tomber.
  text: Huuzi ñɔ-lɔkɔ yɔɔ, mbʋ pʋyɔɔ yɔ pɩɣa pɩzɩɣ kɔtɔlɩ kɩ-taa.
  status: draft
s24:
  fr: L'erreur courante, c'est de laisser sécher la planche, puis de la noyer.
  text: Ɛyaa sakɩyɛ yiɣduu kɛlɛ se peyeki nɛ planche wɩlɩ, nɛ pʋwayɩ pamɩzɩ lɩm nɛ pɩkɩlɩ ɖɔʋ.
  status: draft
s25:
  fr: Le dessous des tomates devient alors noir.
  text: Peeɖe tomaatɩ pee tɛɛ pɩsɩɣ kɩkpɛɛdɩm.
  status: draft
s26:
  fr: Aucun pesticide ne soigne cette tache.
  text: Pesticide nakʋyʋ ɛɛpɩzɩɣ nɛ kɩwaa yʋsaɣ ŋga.
  status: draft
s27:
  fr: Pour protéger les prochains fruits, arrosez régulièrement.
  text: Se ŋkandɩ pee wena akɔŋ yɔ a-yɔɔ lɛ, mɩzɩ lɩm tam pɩ-alɩwaatʋ taa.
  status: draft
s28:
  fr: Retenez trois choses.
  text: Tɔzɩ tɔm naadozo yɔɔ.
  status: draft
s29:
  fr: Enfoncez un doigt dans la terre avant d'arroser.
  text: Ɖʋzɩ niye kʋɖʋmɖɩyɛ tɛtʋ taa pʋcɔ nɛ ŋmɩzɩ lɩm.
  status: draft
s30:
  fr: Arrosez le matin, au pied, avec une eau propre.
  text: Tanaŋ tɛɛ lɛ, mɩzɩ lɩm kɩbam tɩŋ tɛɛ.
  status: draft
s31:
  fr: Couvrez la terre de paille.
  text: Huuzi tɛtʋ yɔɔ nɛ ñɩtʋ kɩwɩlɩtʋ.
  status: draft
s32:
  fr: Demain matin, arrosez une planche.
  text: Cee tanaŋ tɛɛ, mɩzɩ lɩm planche kʋɖʋm yɔɔ.
  status: draft
s33:
  fr: Couvrez une seule moitié avec de la paille.
  text: Huuzi kɩ-hɔɔlʋʋ kʋɖʋmʋʋ ɖeke yɔɔ nɛ ñɩtʋ kɩwɩlɩtʋ.
  status: draft
s34:
  fr: Le lendemain après-midi, comparez les deux moitiés avec votre doigt.
  text: Evemiye kɩtɩŋɩyɛ wɩsɩ wɛlʋʋ lɛ, maɣzɩ hɔɔlɩŋ naalɛ nɛ ñe-niye nɛ ŋna.
  status: draft
q1.prompt:
  fr: Une petite pluie est tombée. Comment savoir s'il faut arroser ?
  text: Tɛʋ nɩ pazɩ. Ɛzɩma ŋtɩlɩɣ yee pɩwɛɛ se ŋmɩzɩ lɩm ?
  status: draft
q1.a:
  fr: Je regarde le dessus de la planche.
  text: Mɔncɔŋnɩ planche yɔɔ.
  status: draft
q1.b:
  fr: J'enfonce un doigt dans la terre.
  text: Manɖʋzʋʋ niye tɛtʋ taa.
  status: draft
q1.c:
  fr: J'attends que les plants fanent.
  text: Manɖaŋɩɣ se tɩŋ ɩwɩlɩ.
  status: draft
q1.explanation:
  fr: La terre peut être mouillée dessus et sèche près des racines.
  text: Lɩm pɩzɩɣ pɩwɛɛ tɛtʋ yɔɔ, ɛlɛ lila cɔlɔ tɛtʋ wɩlaa.
  status: draft
q2.prompt:
  fr: Quelle est la bonne façon d'arroser les tomates ?
  text: Ɛzɩma pɩwɛ ɖeu se pamɩzɩ tomaatɩ lɩm ?
  status: draft
q2.a:
  fr: Le soir, sur les feuilles.
  text: Ɖanaɣ yɔɔ, hatʋ yɔɔ.
  status: draft
q2.b:
  fr: À midi, sur les fleurs.
  text: Wɩsɩ siɣʋʋ, hɛtʋ yɔɔ.
  status: draft
q2.c:
  fr: Le matin, au pied des plants.
  text: Tanaŋ tɛɛ, tɩŋ tɛɛ.
  status: draft
q2.explanation:
  fr: L'eau va aux racines, et les feuilles restent sèches pour la nuit.
  text: Lɩm woki lila cɔlɔ, nɛ lɩm fɛyɩ hatʋ yɔɔ ɖoo taa.
  status: draft
q3.prompt:
  fr: Le dessous de vos tomates devient noir. Que faites-vous ?
  text: Ño-tomaatɩ pee tɛɛ pɩsɩɣ kɩkpɛɛdɩm. Ɛbɛ ŋlakɩ ?
  status: draft
q3.a:
  fr: J'arrose régulièrement.
  text: Mamɩzɩɣ lɩm tam pɩ-alɩwaatʋ taa.
  status: draft
q3.b:
  fr: Je traite avec un pesticide.
  text: Manɖʋʋ pesticide.
  status: draft
q3.c:
  fr: J'arrête d'arroser une semaine.
  text: Meyeki lɩm mɩzʋʋ kpɩtaʋ kʋɖʋmʋʋ.
  status: draft
q3.explanation:
  fr: Cette tache vient d'un manque d'eau. Aucun pesticide ne la soigne.
  text: Lɩm tatalɩ, pʋyɔɔ yʋsaɣ ŋga kɔkɔŋ. Pesticide nakʋyʋ ɛɛpɩzɩɣ nɛ kɩwaa-kɛ.
  status: draft
q4.prompt:
  fr: Votre arrosoir est percé. Avec quoi portez-vous l'eau ?
  text: Ña-arrosoir wɛnɩ pɔʋ. Ɛbɛ taa ŋkpakɩɣ lɩm ?
  status: draft
q4.a:
  fr: Un bidon de pesticide bien lavé.
  text: Pesticide bidon ŋgʋ pañalɩ camɩyɛ yɔ.
  status: draft
q4.b:
  fr: Un seau qui sert seulement pour l'eau.
  text: Seau ŋgʋ kɩ-taa paɖʋʋ lɩm ɖeke yɔ.
  status: draft
q4.c:
  fr: L'arrosoir des traitements.
  text: Arrosoir ŋgʋ paɖʋʋnɩ pesticide yɔ.
  status: draft
q4.explanation:
  fr: Même lavé, un récipient de pesticide garde du poison.
  text: Paa pañalɩ pesticide wonuu yɔ, sɔtʋ kazɩɣ kɩ-taa.
  status: draft
q5.prompt:
  fr: Votre planche sèche trop vite au soleil. Que faites-vous ?
  text: Ña-planche wɩlɩɣ lɔŋ siŋŋ wɩsɩ taa. Ɛbɛ ŋlakɩ ?
  status: draft
q5.a:
  fr: Je tasse bien la terre.
  text: Manazɩɣ tɛtʋ camɩyɛ.
  status: draft
q5.b:
  fr: Je la noie une fois par semaine.
  text: Mamɩzɩɣ lɩm sakɩyɛ siŋŋ tam kʋɖʋm paa kpɩtaʋ ŋgʋ.
  status: draft
q5.c:
  fr: Je la couvre de paille sèche.
  text: Mohuuzuu kɩ-yɔɔ nɛ ñɩtʋ kɩwɩlɩtʋ.
  status: draft
q5.explanation:
  fr: La paille protège la terre du soleil et la garde humide.
  text: Ñɩtʋ kɩwɩlɩtʋ kandɩyɩɣ tɛtʋ yɔɔ nɛ wɩsɩ, nɛ tɛtʋ ɖɔkʋʋ lɩm.
  status: draft
q6.prompt:
  fr: Vous récoltez vos oignons dans une semaine. Comment arrosez-vous ?
  text: Pɩkazɩ kpɩtaʋ kʋɖʋmʋʋ se ŋkʋm ño-oignon. Ɛzɩma ŋmɩzɩɣ lɩm ?
  status: draft
q6.a:
  fr: J'arrête d'arroser.
  text: Maatasɩɣ lɩm mɩzʋʋ.
  status: draft
q6.b:
  fr: J'arrose deux fois plus.
  text: Mamɩzɩɣ lɩm nabʋlɛ pɩkɩlɩ.
  status: draft
q6.c:
  fr: J'arrose comme d'habitude.
  text: Mamɩzɩɣ lɩm ɛzɩ malakʋʋ tam yɔ.
  status: draft
q6.explanation:
  fr: Un oignon récolté bien sec se garde plus longtemps.
  text: Yee pakʋm oignon ŋgʋ kɩwɩlɩ camɩyɛ yɔ, kɩɩwɛɛkɩɣ lɔŋ.
  status: draft
q7.prompt:
  fr: Quand la tomate demande-t-elle le plus d'eau ?
  text: Alɩwaatʋ ndʋ tɩ-taa tomaatɩ pɔzʋʋ lɩm pɩkɩlɩ ?
  status: draft
q7.a:
  fr: Dans la pépinière.
  text: Alɩwaatʋ ndʋ kɩwɛ pépinière taa yɔ.
  status: draft
q7.b:
  fr: Dès ses premières fleurs.
  text: Kpaɣnɩ kɩ-kajalaɣ hɛtʋ lɩʋ.
  status: draft
q7.c:
  fr: Quand elle a quatre feuilles.
  text: Alɩwaatʋ ndʋ kɩwɛnɩ hatʋ naanza yɔ.
  status: draft
q7.explanation:
  fr: Si l'eau manque à ce moment, les fleurs tombent sans donner de fruits.
  text: Yee lɩm ɛfɛyɩ alɩwaatʋ ndʋ tɩ-taa yɔ, hɛtʋ tɔlʋʋ nɛ tɩɩlʋlʋʋ pee.
  status: draft
alt.finger-test:
  fr: Un doigt s'enfonce dans deux terres vues en coupe, l'une mouillée seulement en surface avec une croix, l'autre mouillée jusqu'aux racines avec une coche.
  text: Niye sʋʋ tɛtʋ naalɛ taa. Lɩm wɛ lɛɛtʋ yɔɔ ɖeke, nɛ tɩwɛnɩ croix. Lɛɛtʋ taa lɩm talɩ lila, nɛ tɩwɛnɩ coche.
  status: draft
alt.cans-per-bed:
  fr: Quatre arrosoirs de 10 litres sont alignés devant une planche de jeunes plants, et huit devant une planche de grands plants de tomate.
  text: Arrosoir waa naanza, paa ŋgʋ lɛ litres 10, wɛ tɩŋ cikpeŋ planche ɛsɩndaa. Lutozo wɛ tomaatɩ tɩŋ sɔsɔŋ planche ɛsɩndaa.
  status: draft
alt.at-the-foot:
  fr: Une maraîchère arrose le pied d'un plant de tomate au soleil levant avec une coche, et à côté un arrosoir mouille les feuilles sous la lune avec une croix.
  text: Wɩsɩ lɩɣ lɛ, halʋ haɖʋ mɩzɩɣ lɩm tomaatɩ tɩʋ tɛɛ, nɛ pɩwɛnɩ coche. Arrosoir mɩzɩɣ lɩm hatʋ yɔɔ fenaɣ tɛɛ, nɛ pɩwɛnɩ croix.
  status: draft
alt.mulch:
  fr: Une planche vue en coupe est sèche et fendue sur sa moitié nue, sombre et humide sous 5 cm de paille écartée des tiges.
  text: Planche hɔɔlʋʋ ŋgʋ kɩ-yɔɔ fɛyɩ pʋyʋ yɔ, kɩwɩlaa. Hɔɔlʋʋ lɛɛkʋ niɣdaa, ñɩtʋ kɩwɩlɩtʋ 5 cm tɛɛ. Ñɩtʋ eetukuuni tige waa.
  status: draft
alt.clean-water:
  fr: Un puits couvert et son arrosoir portent une coche, tandis qu'un caniveau d'eau grise et un bidon à tête de mort portent chacun une croix.
  text: Lɔkɔ ŋgʋ pohuuzi kɩ-yɔɔ yɔ nɛ kɩ-arrosoir wɛnɩ coche. Caniveau taa kʋzɔɔtʋ lɩm nɛ bidon ŋgʋ kɩ-yɔɔ wɛ sɩɖʋ ñʋʋ yɔ, pɛwɛnɩ croix.
  status: draft
alt.blossom-end-rot:
  fr: Trois tomates sur leur branche sont vues de près, dont deux avec une large tache noire et creuse sous le fruit.
  text: Tomaatɩ pee naadozo wɛ piliŋa yɔɔ. Yʋsaɣ kɩkpɛɛdaɣ sɔsɔɔ wɛ a-taa naalɛ tɛɛ.
  status: draft
alt.thirsty:
  fr: Un plant de tomate fané perd ses fleurs jaunes sur une terre fendue, près de trois paniers vides.
  text: Tomaatɩ tɩʋ wɩlɩɣ nɛ kɩ-hɛtʋ tɔlʋʋ tɛtʋ kɩwɩlɩtʋ yɔɔ. Panier waa naadozo mba pa-taa fɛyɩ pʋyʋ yɔ pɛwɛ kɩ-cɔlɔ.
  status: draft
