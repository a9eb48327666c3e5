title:
  fr: Choisir le terrain du jardin
  text: Kaɖaɣ tɛtʋ lɩzʋʋ
  status: draft
s1:
  fr: Vous travaillez dur, mais vos légumes restent petits et jaunes.
  text: Ŋlakɩ tʋmɩyɛ siŋŋ, ɛlɛ ño-ɖozi hatʋ wɛ cikpetu nɛ sʋtʋ sɛmɩŋ.
  status: draft
s2:
  fr: Souvent, le problème vient du terrain.
  text: Ɖoŋ ɖoŋ lɛ, kaɖɛ lɩɣnɩ tɛtʋ cɔlɔ.
  status: draft
s3:
  fr: Il manque de soleil, ou l'eau y reste après la pluie.
  text: Wɩsɩ ɩɩtalɩɣ peeɖe camɩyɛ, yaa lɩm cakɩ peeɖe tɛʋ wayɩ.
  status: draft
s4:
  fr: Un mauvais terrain demande autant de travail qu'un bon terrain.
  text: Tɛtʋ kɩdɛkɛdɩtʋ nɛ tɛtʋ kɩbandʋ pɔzʋʋ tʋmɩyɛ kɩmaŋ.
  status: draft
s5:
  fr: Par exemple, un panier de tomates se vend 6 000 francs.
  text: Ɖɩkpaɣ ɛzɩ pɛpɛdɩɣ tomaatɩ panier kʋɖʋm 6 000 francs.
  status: draft
s6:
  fr: Cinq paniers perdus, ce sont 30 000 francs en moins.
  text: Yee ŋlesi panier waa kagbanzɩ yɔ, ŋlesi 30 000 francs.
  status: draft
s7:
  fr: Choisissez un terrain en plein soleil, près d'une piste vers le marché.
  text: Lɩzɩ tɛtʋ ndʋ tɩwɛ wɩsɩ taa camɩyɛ nɛ tɩñɔtɩnɩ kɩyakʋ nʋmɔʋ yɔ.
  status: draft
s8:
  fr: La terre doit être souple et boire vite la pluie.
  text: Pɩwɛɛ se tɛtʋ ɛwɛɛ lɛbɛ lɛbɛ nɛ tɩñɔɔ tɛʋ lɩm lɔŋ.
  status: draft
s9:
  fr: Restez loin des ordures, des latrines et des caniveaux.
  text: Wɛɛ poliŋ nɛ kʋzɔɔtʋ, awayɩ ɖɩlɩyɛ nɛ caniveau waa.
  status: draft
s10:
  fr: Faites une clôture contre les animaux.
  text: La clôture se kpɩna ɩtaasʋʋ.
  status: draft
s11:
  fr: Votre eau doit durer jusqu'à la fin de la saison sèche.
  text: Pɩwɛɛ se ŋwɛɛnɩ lɩm nɛ pɩtalɩ luŋguyɛ tɛm.
  status: draft
s35:
  fr: Près de la mer, vérifiez que l'eau du puits n'est pas salée.
  text: Teŋgu cɔlɔ lɛ, cɔna camɩyɛ se ɖɔm fɛyɩ lɔkɔ lɩm taa.
  status: draft
s12:
  fr: Une planche, c'est une bande de terre préparée pour les légumes.
  text: Planche kɛ tɛtʋ hɔɔlʋʋ ŋgʋ pɔñɔɔzɩ ɖozi hatʋ yɔɔ yɔ.
  status: draft
s13:
  fr: Faites seulement les planches que votre puits peut arroser.
  text: La planche waa mba ñɔ-lɔkɔ lɩm pɩzɩɣ pɩtalɩ-wɛ yɔ ɖeke.
  status: draft
s14:
  fr: "Si vous arrosez à la main, commencez avec 200 m² : vingt grands pas sur dix."
  text: "Yee ŋmɩzɩɣ lɩm nɛ nesi yɔ, paɣzɩ nɛ 200 m² : ɖaɣlɩkɩŋ grand pas nɛɛlɛ, walanzɩ grand pas hiu."
  status: draft
s15:
  fr: Arrachez quelques vieux pieds de tomate ou de gombo.
  text: Kpɛzɩ tomaatɩ yaa gombo tɩŋ kɩbɩŋ nɩɩyɩ.
  status: draft
s16:
  fr: Des boules sur leurs racines signalent de tout petits vers, les nématodes.
  text: Boule waa mba pɛwɛ ɩ-lila yɔɔ yɔ, pawɩlɩɣ se sonzoowe cikpena wɛɛ. Payaɣ-yɛ se nématodes.
  status: draft
s17:
  fr: Dans ce cas, semez du maïs, du sorgho ou de l'arachide.
  text: Yee pɩwɛ mbʋ yɔ, ɖuu saamɩla, mɩla yaa arachide.
  status: draft
s18:
  fr: Évitez le gombo et l'adémè, car ils nourrissent ces vers.
  text: Taaɖuu gombo yaa adémè, mbʋ pʋyɔɔ yɔ pahaɣ sonzoowe ana tɔɔnaɣ.
  status: draft
s19:
  fr: Sur chaque planche, changez de culture chaque année.
  text: Paa pɩnaɣ ŋga lɛ, lɛɣzɩ mbʋ ŋhayɩɣ paa planche ŋgʋ kɩ-yɔɔ yɔ.
  status: draft
s20:
  fr: Cultivez la tomate la première année, et le maïs la deuxième.
  text: Hayɩ tomaatɩ kajalaɣ pɩnaɣ taa, nɛ saamɩla pɩnaɣ naalɛ ñɩŋga taa.
  status: draft
s36:
  fr: La troisième année, semez du haricot ou du soja.
  text: Pɩnaɣ naadozo ñɩŋga taa lɛ, ɖuu haricot yaa soja.
  status: draft
s21:
  fr: En région Maritime, sans arrosage au champ, semez la tomate en mai ou juin.
  text: Maritime egeetiye taa, yee ŋŋmɩzɩɣ lɩm hayɩm taa yɔ, ɖuu tomaatɩ Agoza (mai) yaa Mɩsɩkʋm (juin) fenaɣ taa.
  status: draft
s37:
  fr: Si vous pouvez arroser, semez-la dès mars ou avril.
  text: Yee ŋpɩzɩɣ ŋmɩzɩ lɩm yɔ, ɖuu tomaatɩ kpaɣnɩ Lakɩŋ (mars) yaa Ɖomaɣ (avril) fenaɣ.
  status: draft
s22:
  fr: Dans les Savanes, cultivez la tomate de novembre à mars.
  text: Savanes egeetiye taa lɛ, hayɩ tomaatɩ kpaɣnɩ Kamɩŋ (novembre) fenaɣ nɛ piwolo Lakɩŋ (mars) fenaɣ.
  status: draft
s23:
  fr: Semez l'oignon en saison sèche et fraîche, de novembre à janvier.
  text: Ɖuu oignon luŋguyɛ nikaɣ alɩwaatʋ taa, kpaɣnɩ Kamɩŋ (novembre) fenaɣ nɛ piwolo Kɔlaɣ (janvier) fenaɣ.
  status: draft
s24:
  fr: L'erreur courante, c'est de planter le gboma après la tomate.
  text: Ɛyaa sakɩyɛ yiɣduu kɛlɛ gboma sɔʋ tomaatɩ wayɩ.
  status: draft
s25:
  fr: Tomate, piment, gboma et aubergine sont de la même famille.
  text: Tomaatɩ, piment, gboma nɛ aubergine kɛ hɔʋ kʋɖʋmʋʋ.
  status: draft
s26:
  fr: Ils ont les mêmes maladies, et ces maladies restent dans la terre.
  text: Kʋdɔmɩŋ kʋɖʋmɩŋ kpaɣnɩ-wɛ, nɛ kʋdɔmɩŋ ɛnɩ ɩcakɩ tɛtʋ taa.
  status: draft
s27:
  fr: Ne les plantez jamais l'un après l'autre.
  text: Taasɔ-wɛ ɖama wayɩ kaʋ.
  status: draft
s28:
  fr: Retenez trois choses.
  text: Tɔzɩ tɔm naadozo yɔɔ.
  status: draft
s29:
  fr: Choisissez un terrain avec du soleil et de l'eau toute la saison.
  text: Lɩzɩ tɛtʋ ndʋ tɩwɛnɩ wɩsɩ nɛ lɩm haɖaʋ alɩwaatʋ tɩŋa taa yɔ.
  status: draft
s30:
  fr: Regardez les vieilles racines avant de planter.
  text: Cɔna tɩŋ kɩbɩŋ lila pʋcɔ nɛ ŋsɔ.
  status: draft
s31:
  fr: Après la tomate, cultivez une plante d'une autre famille.
  text: Tomaatɩ wayɩ lɛ, hayɩ hɔʋ lɛɛkʋ taa tɩʋ.
  status: draft
s32:
  fr: Cette semaine, dessinez vos planches sur un carton ou dans un cahier.
  text: Kpɩtaʋ kʋnɛ kɩ-taa, ma ña-planche waa kɩlɛmʋʋ carton yɔɔ yaa takayaɣ taa.
  status: draft
s33:
  fr: Sur chaque planche, dessinez ses deux dernières cultures.
  text: Paa planche ŋgʋ kɩ-yɔɔ lɛ, ma tɔɔnasɩ naalɛ nzɩ ŋhayɩ wayɩ wayɩ yɔ sɩ-kɩlɛmɩŋ.
  status: draft
s34:
  fr: Puis arrachez quelques vieilles racines et cherchez les boules.
  text: Pʋwayɩ lɛ, kpɛzɩ tɩŋ kɩbɩŋ lila naayɛ nɛ ŋñɩnɩ boule waa.
  status: draft
q1.prompt:
  fr: On vous propose trois terrains près d'un puits. Lequel choisissez-vous ?
  text: Pawɩlɩɣ-ŋ tɛtʋ naadozo lɔkɔ cɔlɔ. Tɛtʋ ndʋ ŋlɩzɩɣ ?
  status: draft
q1.a:
  fr: Celui qui est en plein soleil.
  text: Ndʋ tɩwɛ wɩsɩ taa camɩyɛ yɔ.
  status: draft
q1.b:
  fr: Celui qui est sous de grands arbres.
  text: Ndʋ tɩwɛ tɩŋ sɔsɔŋ tɛɛ yɔ.
  status: draft
q1.c:
  fr: Celui qui garde les flaques de pluie.
  text: Ndʋ tɩ-yɔɔ tɛʋ lɩm cakɩ yɔ.
  status: draft
q1.explanation:
  fr: Les légumes veulent du soleil et une terre qui boit la pluie.
  text: Ɖozi hatʋ sɔɔlɩ wɩsɩ nɛ tɛtʋ ndʋ tɩñɔʋ tɛʋ lɩm yɔ.
  status: draft
q2.prompt:
  fr: Votre puits baisse beaucoup en saison sèche. Combien de planches faites-vous ?
  text: Luŋguyɛ taa, ñɔ-lɔkɔ lɩm tiki siŋŋ. Planche waa ɛzɩma ŋlakɩ ?
  status: draft
q2.a:
  fr: Autant que mon voisin.
  text: Kɩmaŋ nɛ mɔn-cɔlɔ tʋ.
  status: draft
q2.b:
  fr: Assez pour couvrir tout le terrain.
  text: Mba pohuuzuu tɛtʋ tɩŋa yɔɔ yɔ.
  status: draft
q2.c:
  fr: Seulement celles que le puits peut arroser.
  text: Mba lɔkɔ lɩm pɩzɩɣ pɩtalɩ-wɛ yɔ ɖeke.
  status: draft
q2.explanation:
  fr: L'eau doit durer jusqu'à la fin de la saison sèche.
  text: Pɩwɛɛ se lɩm ɛwɛɛ nɛ pɩtalɩ luŋguyɛ tɛm.
  status: draft
q3.prompt:
  fr: Vos vieilles racines de tomate portent des boules. Que semez-vous ensuite ?
  text: Boule waa wɛ ño-tomaatɩ tɩŋ kɩbɩŋ lila yɔɔ. Ɛbɛ ŋɖuu pʋwayɩ ?
  status: draft
q3.a:
  fr: Du gombo.
  text: Gombo.
  status: draft
q3.b:
  fr: Du sorgho.
  text: Mɩla.
  status: draft
q3.c:
  fr: De l'adémè.
  text: Adémè.
  status: draft
q3.explanation:
  fr: Le sorgho prive ces petits vers de nourriture. Le gombo et l'adémè les multiplient.
  text: Mɩla ɩɩhaɣ sonzoowe cikpena ana tɔɔnaɣ. Gombo nɛ adémè yeki nɛ aɖɔɔ.
  status: draft
q4.prompt:
  fr: Votre récolte de tomates est finie. Que mettez-vous sur cette planche ?
  text: Ño-tomaatɩ kʋmtʋ tɛma. Ɛbɛ ŋɖʋʋ planche ŋgʋ kɩ-yɔɔ ?
  status: draft
q4.a:
  fr: Du piment.
  text: Piment.
  status: draft
q4.b:
  fr: Encore de la tomate.
  text: Tomaatɩ ɖɔɖɔ.
  status: draft
q4.c:
  fr: Du maïs.
  text: Saamɩla.
  status: draft
q4.explanation:
  fr: Le maïs est d'une autre famille. Il fait reculer les maladies de la tomate.
  text: Saamɩla wɛ hɔʋ lɛɛkʋ taa. Ayeki nɛ tomaatɩ kʋdɔmɩŋ pasɩ.
  status: draft
q5.prompt:
  fr: Quels légumes sont de la même famille que la tomate ?
  text: Ɖozi hatʋ ndʋ tɩwɛ hɔʋ kʋɖʋmʋʋ taa nɛ tomaatɩ ?
  status: draft
q5.a:
  fr: Le gboma et l'aubergine.
  text: Gboma nɛ aubergine.
  status: draft
q5.b:
  fr: Le gombo et l'adémè.
  text: Gombo nɛ adémè.
  status: draft
q5.c:
  fr: L'oignon et le haricot.
  text: Oignon nɛ haricot.
  status: draft
q5.explanation:
  fr: Tomate, piment, gboma et aubergine ont les mêmes maladies.
  text: Kʋdɔmɩŋ kʋɖʋmɩŋ kpaɣnɩ tomaatɩ, piment, gboma nɛ aubergine.
  status: draft
q6.prompt:
  fr: Quel est le bon moment pour semer l'oignon ?
  text: Alɩwaatʋ ndʋ tɩ-taa pɩwɛ ɖeu se ŋɖuu oignon ?
  status: draft
q6.a:
  fr: Aux premières pluies.
  text: Kajalaɣ tɛʋ alɩwaatʋ taa.
  status: draft
q6.b:
  fr: En saison sèche et fraîche.
  text: Luŋguyɛ nikaɣ alɩwaatʋ taa.
  status: draft
q6.c:
  fr: Au milieu de la saison des pluies.
  text: Yolum hɛkʋ taa.
  status: draft
q6.explanation:
  fr: L'oignon se sème de novembre à janvier, quand il fait sec et frais.
  text: Poɖuu oignon kpaɣnɩ Kamɩŋ (novembre) fenaɣ nɛ piwolo Kɔlaɣ (janvier) fenaɣ, alɩwaatʋ ndʋ tɛʋ fɛyɩ nɛ nikaɣ wɛɛ yɔ.
  status: draft
q7.prompt:
  fr: Que signalent des boules sur les racines de tomate ?
  text: Ɛbɛ boule waa mba pɛwɛ tomaatɩ lila yɔɔ yɔ pawɩlɩɣ ?
  status: draft
q7.a:
  fr: De petits vers dans la terre.
  text: Sonzoowe cikpena wɛ tɛtʋ taa.
  status: draft
q7.b:
  fr: Une terre bien nourrie.
  text: Tɛtʋ wɛnɩ tɔɔnaɣ camɩyɛ.
  status: draft
q7.c:
  fr: Un manque d'eau.
  text: Lɩm tatalɩ.
  status: draft
q7.explanation:
  fr: Ces vers sont les nématodes. Ils abîment les racines.
  text: Payaɣ sonzoowe ana se nématodes. Awɛɛkɩɣ lila.
  status: draft
alt.bad-site:
  fr: Des plants de tomate jaunis poussent dans des flaques, à l'ombre d'un grand arbre, près d'une latrine et d'un tas d'ordures.
  text: Tomaatɩ tɩŋ weyi ɩpɩsɩ sʋtʋ sɛmɩŋ yɔ ɩwɛ lɩm taa, tɩʋ sɔsɔʋ kuzotuu tɛɛ, awayɩ ɖɩlɩyɛ nɛ kʋzɔɔtʋ cɔlɔ.
  status: draft
alt.good-site:
  fr: Un jardin clôturé en plein soleil montre des planches de légumes verts, un puits couvert et une piste vers le marché.
  text: Kaɖaɣ wɛ wɩsɩ taa. Kɛwɛnɩ clôture, ɖozi hatʋ planche waa, lɔkɔ ŋgʋ pohuuzi kɩ-yɔɔ yɔ, nɛ kɩyakʋ nʋmɔʋ.
  status: draft
alt.root-knots:
  fr: Deux racines de tomate sont vues de près, l'une fine et lisse avec une coche, l'autre couverte de boules avec une croix.
  text: Tomaatɩ lila naalɛ. Lɛɛɖɛ wɛ ñɩɩ nɛ ɖɩwɛnɩ coche. Lɛɛɖɛ yɔɔ wɛ boule waa nɛ ɖɩwɛnɩ croix.
  status: draft
alt.one-family:
  fr: Un même cercle entoure quatre plants avec leurs fruits, une tomate, un piment, un gboma et une aubergine, aux feuilles pareillement tachées.
  text: "Tɩŋ naanza nɛ i-pee wɛ cercle kʋɖʋm taa : tomaatɩ, piment, gboma nɛ aubergine. Yʋsasɩ kʋɖʋmsɩ wɛ ɩ-hatʋ yɔɔ."
  status: draft
alt.rotation:
  fr: Trois planches reliées en rond par des flèches portent la tomate en 1, le maïs en 2 et le haricot en 3.
  text: "Ñɩma kpɛndɩɣ planche waa naadozo : tomaatɩ wɛ 1 yɔɔ, saamɩla wɛ 2 yɔɔ, nɛ haricot wɛ 3 yɔɔ."
  status: draft
alt.garden-plan:
  fr: Une maraîchère dessine ses quatre planches dans un cahier, avec deux légumes par planche et une racine arrachée posée à côté.
  text: Halʋ haɖʋ maɣ ɛ-planche waa naanza kɩlɛmʋʋ takayaɣ taa, nɛ ɖozi hatʋ naalɛ paa planche ŋgʋ kɩ-yɔɔ. Liɖe nɖɩ ɛkpɛzaa yɔ ɖɩwɛ ɛ-cɔlɔ.
  status: draft
alt.lost-baskets:
  fr: Cinq paniers vides près de plants de tomate jaunis, avec des billets qui s'envolent, marqués 30 000 F.
  text: Panier waa kagbanzɩ mba pa-taa fɛyɩ pʋyʋ yɔ pɛwɛ tomaatɩ tɩŋ weyi ɩpɩsɩ sʋtʋ sɛmɩŋ yɔ ɩ-cɔlɔ. Liidiye 30 000 F ɖɛɣ helim taa.
  status: draft
alt.well-and-beds:
  fr: Un puits plein vu en coupe près de trois planches vertes porte une coche, à côté d'un puits vide près de huit planches desséchées, marqué d'une croix.
  text: Lɔkɔ ŋgʋ kisu lɩm yɔ nɛ planche waa kɩbama naadozo wɛnɩ coche. Lɔkɔ ŋgʋ kɩ-taa fɛyɩ lɩm yɔ nɛ planche waa lutozo mba pawɩlaa yɔ pɛwɛnɩ croix.
  status: draft
