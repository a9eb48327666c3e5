title:
  fr: Nourrir la terre avec le compost
  text: Tɛtʋ tɔɔnaɣ haʋ nɛ compost
  status: draft
s1:
  fr: Chaque récolte prend de la nourriture à la terre.
  text: Paa kʋmtʋ ndʋ lɛ, tɩlɩzɩɣ tɔɔnaɣ tɛtʋ taa.
  status: draft
s2:
  fr: La terre devient pâle et dure.
  text: Tɛtʋ hʋlʋmʋʋ nɛ tɩɩtasɩɣ wɛʋ lɛbɛ lɛbɛ.
  status: draft
s3:
  fr: Vos légumes restent petits.
  text: Ño-ɖozi hatʋ ɛɛpaɣlɩɣ.
  status: draft
s4:
  fr: Un sac d'engrais coûte par exemple 18 000 francs.
  text: Ɖɩkpaɣ ɛzɩ anaasayɩ huɖe huyuu kʋɖʋmʋʋ liidiye kɛ 18 000 francs.
  status: draft
s5:
  fr: Dans une terre pauvre, l'eau emporte une partie de cet engrais.
  text: Yee tɛtʋ ɛfɛyɩnɩ tɔɔnaɣ yɔ, lɩm kpakɩɣ huɖe nɖɩ ɖɩ-hɔɔlʋʋ nakʋyʋ nɛ pɩɖɛɛnɩ.
  status: draft
s6:
  fr: Le compost aide la terre à garder l'eau et l'engrais.
  text: Compost sɩɣnɩ tɛtʋ nɛ tɩɖɔkɩ lɩm nɛ anaasayɩ huɖe.
  status: draft
s7:
  fr: Le compost, ce sont des herbes et du fumier bien pourris.
  text: Compost kɛ ñɩtʋ nɛ kpɩna huɖe mbʋ pɩwɛɛkɩ camɩyɛ yɔ.
  status: draft
s34:
  fr: Pour le faire, empilez des couches de paille, d'herbes vertes et de fumier.
  text: Se ŋla-kʋ lɛ, ɖʋ ñɩtʋ kɩwɩlɩtʋ, ñɩtʋ ndʋ tɩtawɩlɩ yɔ, nɛ kpɩna huɖe ɖama yɔɔ.
  status: draft
s8:
  fr: Mouillez chaque couche, et montez le tas jusqu'à vos épaules.
  text: Mɩzɩ lɩm paa couche ŋgʋ kɩ-yɔɔ, nɛ ŋkpazɩ tas nɛ kɩtalɩ ña-hazasɩ.
  status: draft
s35:
  fr: N'y mettez pas d'ordures de la ville non triées.
  text: Taaɖʋ kɩ-taa tɛtʋ sɔsɔtʋ taa kʋzɔɔtʋ ndʋ patalɩzɩ tɩ-taa kɩdɛkɛdɩm yɔ.
  status: draft
s9:
  fr: Retournez le tas toutes les deux semaines.
  text: Paa kpɩtaŋ naalɛ weyi lɛ, cɔzɩ tas.
  status: draft
s10:
  fr: Attendez au moins trois mois.
  text: Ɖaŋ fenasɩ naadozo yaa pɩkɩlɩ mbʋ.
  status: draft
s11:
  fr: Le compost mûr est noir, froid, et il sent la terre.
  text: Compost ŋgʋ kɩpɩwa yɔ, kɩkɛ kɩkpɛɛdʋʋ, kɩwɛ nikaɣ, nɛ kɩwɛnɩ tɛtʋ sɔŋ.
  status: draft
s12:
  fr: Faites des planches larges d'un mètre, soit un grand pas.
  text: La planche waa mba pa-walanzɩ kɛ mɛta kʋɖʋm yɔ, ɛzɩ grand pas kʋɖʋm yɔ.
  status: draft
s36:
  fr: Retournez leur terre sur 20 à 30 cm, au moins une main ouverte de profondeur.
  text: Hayɩ pɛ-tɛtʋ nɛ cukaŋ talɩ 20 nɛ piwolo 30 cm, ɛzɩ nandaka ŋga pokuli yɔ yaa pɩkɩlɩ mbʋ.
  status: draft
s13:
  fr: Marchez seulement dans les allées, larges de 50 cm, un demi-pas.
  text: Ɖɔ nʋmɔŋ taa ɖeke. Ɩ-walanzɩ kɛ 50 cm, ɛzɩ pas hɔɔlʋʋ yɔ.
  status: draft
s14:
  fr: En saison des pluies, montez les planches de 20 cm, soit une main ouverte.
  text: Yolum taa lɛ, kpazɩ planche waa 20 cm, ɛzɩ nandaka ŋga pokuli yɔ.
  status: draft
s15:
  fr: Sur le sable sec, faites des planches plates ou un peu creuses.
  text: Kañɩŋa ŋga kawɩlaa yɔ kɔ-yɔɔ lɛ, la planche waa kɩmaŋ nɛ tɛtʋ, yaa nɛ cukaŋ pazɩ.
  status: draft
s16:
  fr: Prenez une planche de 10 m², longue de dix grands pas.
  text: Kpaɣ planche 10 m² ñɩŋgʋ. Kɩ-ɖaɣlɩkɩŋ kɛ grand pas hiu.
  status: draft
s17:
  fr: Apportez-lui 10 à 20 kg de compost mûr, soit un ou deux grands seaux.
  text: Ɖʋ kɩ-yɔɔ compost ŋgʋ kɩpɩwa yɔ 10 nɛ piwolo 20 kg, ɛzɩ seau sɔsɔʋ kʋɖʋm yaa naalɛ yɔ.
  status: draft
s18:
  fr: Mélangez le compost à la terre avant de planter.
  text: Kpɛndɩ compost nɛ tɛtʋ pʋcɔ nɛ ŋsɔ.
  status: draft
s19:
  fr: La tomate reçoit aussi de l'engrais complet, le NPK, en trois fois.
  text: Pahaɣ tomaatɩ ɖɔɖɔ anaasayɩ huɖe nɖɩ payaɣ se NPK yɔ, tam nabudozo.
  status: draft
s20:
  fr: Quinze jours après la plantation, donnez 150 g pour toute la planche, environ trois poignées.
  text: Sɔʋ wayɩ kɩyakɩŋ hiu nɛ kagbanzɩ lɛ, ɖʋ 150 g planche tɩŋa yɔɔ, ɛzɩ poignée naadozo yɔ.
  status: draft
s21:
  fr: Un mois plus tard, donnez 100 g pour la planche, environ deux poignées.
  text: Pʋwayɩ fenaɣ kʋɖʋmaɣ lɛ, ɖʋ 100 g planche yɔɔ, ɛzɩ poignée naalɛ yɔ.
  status: draft
s37:
  fr: Vingt jours après, donnez encore deux poignées.
  text: Pʋwayɩ kɩyakɩŋ nɛɛlɛ lɛ, tasɩ ɖʋʋ poignée naalɛ.
  status: draft
s22:
  fr: Enterrez l'engrais à une largeur de main de la tige, puis arrosez.
  text: Pim anaasayɩ huɖe, nɛ ŋyele nandaka walanzɩ huɖe nɛ tige pɛ-hɛkʋ taa. Pʋwayɩ lɛ, mɩzɩ lɩm.
  status: draft
s23:
  fr: "L'urée est l'engrais blanc : en trop, elle donne des feuilles sans fruits."
  text: Urée kɛ anaasayɩ huɖe kʋhʋlʋmɩyɛ. Yee ɖɩkɩlɩ ɖɔʋ yɔ, ɖɩhaɣ hatʋ, ɛlɛ pee fɛyɩ.
  status: draft
s38:
  fr: Pour les autres légumes, demandez la dose au conseiller agricole.
  text: Ɖozi hatʋ lɛɛtʋ yɔɔ lɛ, pɔzɩ haɖaʋ lɔŋ tasɩyʋ dose.
  status: draft
s39:
  fr: Arrêtez l'engrais de l'oignon dès qu'il commence à grossir.
  text: Yee oignon ɛpaɣzɩ paɣlʋʋ tɛtʋ taa yɔ, taatasɩ anaasayɩ huɖe ɖʋʋ.
  status: draft
s24:
  fr: L'erreur courante, c'est de mettre du fumier frais sur les légumes.
  text: Kpɩna huɖe kɩfaɖɛ ɖʋʋ ɖozi hatʋ yɔɔ kɛ ɛyaa sakɩyɛ yiɣduu.
  status: draft
s25:
  fr: Il brûle les plants et apporte des microbes.
  text: Huɖe nɖɩ ɖɩñakɩ tɩŋ nɛ ɖɩkɔŋnɩ kʋdɔŋ pee.
  status: draft
s26:
  fr: Mettez d'abord au compost le fumier et les fientes, les crottes de volaille.
  text: Calɩ ɖʋʋ kpɩna huɖe nɛ poule waa huɖe compost taa.
  status: draft
s27:
  fr: Retenez trois choses.
  text: Tɔzɩ tɔm naadozo yɔɔ.
  status: draft
s28:
  fr: Laissez mûrir le compost au moins trois mois.
  text: Yele nɛ compost pɩɩ fenasɩ naadozo yaa pɩkɩlɩ mbʋ.
  status: draft
s29:
  fr: Mélangez-le à la terre avant de planter.
  text: Kpɛndɩ-kʋ nɛ tɛtʋ pʋcɔ nɛ ŋsɔ.
  status: draft
s30:
  fr: Enterrez l'engrais à une main de la tige.
  text: Pim anaasayɩ huɖe, nɛ ŋyele nandaka walanzɩ huɖe nɛ tige pɛ-hɛkʋ taa.
  status: draft
s31:
  fr: Cette semaine, faites une planche de dix grands pas sur un.
  text: "Kpɩtaʋ kʋnɛ kɩ-taa, la planche : ɖaɣlɩkɩŋ grand pas hiu, walanzɩ grand pas kʋɖʋm."
  status: draft
s32:
  fr: Pesez un seau de compost.
  text: Maɣzɩ compost seau kʋɖʋm yuŋ.
  status: draft
s33:
  fr: Comptez combien de seaux il faut pour cette planche.
  text: Kalɩ seau waa ɛzɩma planche ŋgʋ kɩpɔzʋʋ yɔ.
  status: draft
q1.prompt:
  fr: Votre tas de compost a un mois. Il est chaud. Que faites-vous ?
  text: Ño-compost tas labɩ fenaɣ kʋɖʋmaɣ. Kɩwɛ soŋaɣ. Ɛbɛ ŋlakɩ ?
  status: draft
q1.a:
  fr: Je le retourne et je le laisse mûrir.
  text: Mɔncɔzʋʋ-kʋ nɛ meyele nɛ kɩpɩɩ.
  status: draft
q1.b:
  fr: Je le mets sur mes planches.
  text: Manɖʋʋ-kʋ man-planche waa yɔɔ.
  status: draft
q1.c:
  fr: Je le mets dans la pépinière.
  text: Manɖʋʋ-kʋ pépinière taa.
  status: draft
q1.explanation:
  fr: Un tas encore chaud brûlerait vos plants. Il doit mûrir au moins trois mois.
  text: Tas ŋgʋ kɩwɛ soŋaɣ yɔ, kɩkaɣ ña-tɩŋ ñaɣʋ. Pɩwɛɛ se kɩpɩɩ fenasɩ naadozo yaa pɩkɩlɩ mbʋ.
  status: draft
q2.prompt:
  fr: La saison des pluies arrive. Comment faites-vous vos planches ?
  text: Yolum kɔŋ. Ɛzɩma ŋlakɩ ña-planche waa ?
  status: draft
q2.a:
  fr: Creusées, pour garder l'eau.
  text: Nɛ cukaŋ, se pɔɖɔkɩ lɩm.
  status: draft
q2.b:
  fr: Hautes, bien surélevées.
  text: Mankpazɩɣ-wɛ ɛsɔdaa camɩyɛ.
  status: draft
q2.c:
  fr: Plates, au niveau des allées.
  text: Kɩmaŋ nɛ nʋmɔŋ.
  status: draft
q2.explanation:
  fr: Sur une planche haute, l'eau s'en va et les racines respirent.
  text: Planche ŋgʋ kɩkʋyaa yɔ kɩ-yɔɔ lɛ, lɩm ɖɛɣ nɛ lila hiɣ helim.
  status: draft
q3.prompt:
  fr: Quand mettez-vous le compost mûr sur la planche ?
  text: Alɩwaatʋ ndʋ tɩ-taa ŋɖʋʋ compost ŋgʋ kɩpɩwa yɔ planche yɔɔ ?
  status: draft
q3.a:
  fr: À la floraison.
  text: Alɩwaatʋ ndʋ hɛtʋ lɩɣ yɔ.
  status: draft
q3.b:
  fr: Quand les feuilles jaunissent.
  text: Alɩwaatʋ ndʋ hatʋ pɩsɩɣ sʋtʋ sɛmɩŋ yɔ.
  status: draft
q3.c:
  fr: Avant de planter.
  text: Pʋcɔ nɛ mɔnsɔ tɩŋ.
  status: draft
q3.explanation:
  fr: Mélangé à la terre, le compost nourrit les plants dès le premier jour.
  text: Yee ŋkpɛndɩ compost nɛ tɛtʋ yɔ, kɩhaɣ tɩŋ tɔɔnaɣ kpaɣnɩ kajalaɣ evemiye.
  status: draft
q4.prompt:
  fr: Vous apportez l'engrais à vos tomates. Où le mettez-vous ?
  text: Ŋhaɣ ño-tomaatɩ anaasayɩ huɖe. Le ŋɖʋʋ-ɖɩ ?
  status: draft
q4.a:
  fr: Sous terre, à une main de la tige.
  text: Tɛtʋ tɛɛ, nandaka walanzɩ huɖe nɛ tige pɛ-hɛkʋ taa.
  status: draft
q4.b:
  fr: En petit tas, bien serré contre la tige.
  text: Menkpeɣliɣ-ɖɩ nɛ ɖitukuni tige kpam.
  status: draft
q4.c:
  fr: À la volée, sur les feuilles.
  text: Mamɩzɩɣ-ɖɩ yem hatʋ yɔɔ.
  status: draft
q4.explanation:
  fr: L'engrais brûle la tige et les feuilles qu'il touche.
  text: Yee anaasayɩ huɖe etukuni tige yaa hatʋ yɔ, ɖɩñakɩ-wɛ.
  status: draft
q5.prompt:
  fr: Un voisin vous donne des fientes fraîches de poules. Où les mettez-vous ?
  text: Ñɔ-cɔlɔ tʋ haɣ-ŋ poule waa huɖe kɩfaɖɛ. Le ŋɖʋʋ-ɖɩ ?
  status: draft
q5.a:
  fr: Au pied des tomates.
  text: Tomaatɩ tɩŋ tɛɛ.
  status: draft
q5.b:
  fr: Dans le tas de compost.
  text: Compost tas taa.
  status: draft
q5.c:
  fr: Sur la planche de gboma.
  text: Gboma planche yɔɔ.
  status: draft
q5.explanation:
  fr: Les fientes fraîches brûlent les plants et apportent des microbes.
  text: Poule waa huɖe kɩfaɖɛ ñakɩ tɩŋ nɛ ɖɩkɔŋnɩ kʋdɔŋ pee.
  status: draft
q6.prompt:
  fr: Vos tomates ont beaucoup de feuilles et peu de fruits. Quelle est la cause probable ?
  text: Ño-tomaatɩ tɩŋ wɛnɩ hatʋ sakɩyɛ nɛ pee pazɩ. Ŋmaɣzɩɣ se ɛbɛ yebina ?
  status: draft
q6.a:
  fr: Elles manquent encore d'urée.
  text: Urée tatalɩ-ɩ.
  status: draft
q6.b:
  fr: Le compost était trop mûr.
  text: Compost kɩlɩ pɩʋ.
  status: draft
q6.c:
  fr: Elles ont eu trop d'urée.
  text: Urée kɩlɩ ɖɔʋ.
  status: draft
q6.explanation:
  fr: Trop d'urée fait pousser les feuilles à la place des fruits.
  text: Yee urée ɛkɩlɩ ɖɔʋ yɔ, hatʋ lɩɣnɩ pee lone taa.
  status: draft
q7.prompt:
  fr: Comment reconnaissez-vous un compost mûr ?
  text: Ɛzɩma ŋtɩlɩɣ se compost pɩwa ?
  status: draft
q7.a:
  fr: Il est noir, froid, et sent la terre.
  text: Kɩkɛ kɩkpɛɛdʋʋ, kɩwɛ nikaɣ, nɛ kɩwɛnɩ tɛtʋ sɔŋ.
  status: draft
q7.b:
  fr: Il est chaud et il fume.
  text: Kɩwɛ soŋaɣ nɛ ñɔsɩ lɩɣ kɩ-taa.
  status: draft
q7.c:
  fr: Il sent fort le fumier.
  text: Kɩwɛnɩ kpɩna huɖe sɔŋ siŋŋ.
  status: draft
q7.explanation:
  fr: Un tas qui chauffe ou qui sent fort doit encore attendre.
  text: Yee tas ɛwɛ soŋaɣ yaa kɩ-sɔŋ wɛ ɖoŋ yɔ, pɩwɛɛ se ŋtasɩ ɖaŋʋʋ.
  status: draft
alt.poor-and-fed:
  fr: Deux plants de tomate poussent sur un sol vu en coupe, l'un chétif dans une terre pâle et dure, l'autre chargé de fruits dans une terre noire pleine de racines.
  text: Tomaatɩ tɩŋ naalɛ. Lɛɛkʋ wɛ cikpeluu tɛtʋ kʋhʋlʋmtʋ taa. Lɛɛkʋ wɛnɩ pee sakɩyɛ nɛ lila sakɩyɛ tɛtʋ kɩkpɛɛdɩtʋ taa.
  status: draft
alt.compost-heap:
  fr: Un tas de 1,5 m vu en coupe alterne paille, herbes vertes et fumier, et une flèche passant par trois lunes mène à deux mains pleines de compost noir.
  text: Tas 1,5 m ñɩŋgʋ taa, ñɩtʋ kɩwɩlɩtʋ, ñɩtʋ ndʋ tɩtawɩlɩ yɔ nɛ kpɩna huɖe wɛ ɖama yɔɔ. Ñɩmɩyɛ tɩŋɩɣnɩ fenasɩ naadozo yɔɔ nɛ ɖɩtalɩ nesi naalɛ nzɩ sisu compost kɩkpɛɛdʋʋ yɔ.
  status: draft
alt.bed-shapes:
  fr: Deux planches de 1 m sont vues en coupe, l'une surélevée de 20 cm sous la pluie, l'autre creusée dans le sable sous le soleil.
  text: Planche waa naalɛ, paa ŋgʋ lɛ 1 m. Pakpazɩ lɛɛkʋ 20 cm tɛʋ tɛɛ. Lɛɛkʋ wɛ cukaŋ kañɩŋa taa, wɩsɩ tɛɛ.
  status: draft
alt.compost-ration:
  fr: Une maraîchère debout dans l'allée verse du compost noir sur une planche de 10 m sur 1 m, près de deux seaux marqués 10 kg.
  text: "Halʋ haɖʋ sɩŋ nʋmɔʋ taa nɛ ɛɖʋʋ compost kɩkpɛɛdʋʋ planche yɔɔ : ɖaɣlɩkɩŋ 10 m, walanzɩ 1 m. Seau waa naalɛ wɛ ɛ-cɔlɔ, nɛ pama pɔ-yɔɔ se 10 kg."
  status: draft
alt.fertiliser-place:
  fr: Deux plants de tomate poussent sur un sol vu en coupe, l'un avec l'engrais enterré à une main de la tige et une coche, l'autre avec l'engrais contre la tige et une croix.
  text: Tomaatɩ tɩŋ naalɛ. Lɛɛkʋ cɔlɔ, pepim anaasayɩ huɖe nɛ peyele nandaka walanzɩ, nɛ kɩwɛnɩ coche. Lɛɛkʋ cɔlɔ, huɖe tukuni tige, nɛ kɩwɛnɩ croix.
  status: draft
alt.fresh-manure:
  fr: Un plant aux feuilles brûlées, entouré de fientes fraîches près d'une poule, porte une croix, et un plant vert dans du compost noir porte une coche.
  text: Tɩʋ ŋgʋ poule huɖe kɩfaɖɛ ñaɣ kɩ-hatʋ yɔ, kɩwɛnɩ croix. Tɩʋ kɩbaŋgʋ ŋgʋ kɩwɛ compost kɩkpɛɛdʋʋ taa yɔ, kɩwɛnɩ coche.
  status: draft
alt.washed-away:
  fr: Deux terres arrosées sont vues en coupe, l'une pâle où l'eau entraîne les grains d'engrais loin sous les racines, l'autre noire où ils restent près des racines.
  text: Pamɩzɩ lɩm tɛtʋ naalɛ yɔɔ. Tɛtʋ kʋhʋlʋmtʋ taa, lɩm wokini anaasayɩ huɖe poliŋ lila tɛɛ. Tɛtʋ kɩkpɛɛdɩtʋ taa, huɖe cakɩ lila cɔlɔ.
  status: draft
