title:
  fr: Récolter et bien vendre
  text: Kʋmtʋ nɛ pɛdʋʋ camɩyɛ
  status: draft
s1:
  fr: Vos tomates sont belles au jardin.
  text: Ño-tomaatɩ pee wɛ ɖeu kaɖaɣ taa.
  status: draft
s2:
  fr: Mais au marché, celles du fond du panier sont écrasées.
  text: Ɛlɛ kɩyakʋ taa lɛ, wena awɛ panier taa pɩ-tɛɛ yɔ, pɩnazɩ-yɛ nɛ ayɔkɩ.
  status: draft
s3:
  fr: Le soleil a ramolli les autres.
  text: Wɩsɩ yeba nɛ lɛɛna pɩsɩ lɛbɛ lɛbɛ.
  status: draft
s4:
  fr: Par exemple, un panier de tomates se vend 6 000 francs.
  text: Ɖɩkpaɣ ɛzɩ pɛpɛdɩɣ tomaatɩ panier kʋɖʋm 6 000 francs.
  status: draft
s5:
  fr: Imaginez qu'une tomate sur quatre arrive gâtée.
  text: Maɣzɩ se tomaatɩ pee naanza taa, kʋɖʋmɖɩyɛ wɛɛkɩ pʋcɔ nɛ ɖɩtalɩ.
  status: draft
s6:
  fr: Vous perdez alors 1 500 francs sur chaque panier.
  text: Peeɖe ŋlesiɣ 1 500 francs paa panier ŋgʋ kɩ-yɔɔ.
  status: draft
s7:
  fr: Après un traitement, attendez le nombre de jours écrit sur l'étiquette avant de cueillir.
  text: Yee ŋɖʋ pesticide yɔ, ɖaŋ kɩyakɩŋ weyi pama étiquette yɔɔ yɔ pʋcɔ nɛ ŋkʋm.
  status: draft
s8:
  fr: Récoltez tôt le matin, quand il fait frais.
  text: Kʋm tanaŋ tɛɛ cu, alɩwaatʋ ndʋ nikaɣ wɛɛ yɔ.
  status: draft
s9:
  fr: Pour un marché lointain, cueillez la tomate qui commence à rougir.
  text: Yee kɩyakʋ ɛwɛ poliŋ yɔ, kʋm tomaatɩ ŋgʋ kɩpaɣzɩ pɩsʋʋ kɩsɛɛmʋʋ yɔ.
  status: draft
s10:
  fr: Pour un marché proche, cueillez la tomate rouge.
  text: Yee kɩyakʋ ɛñɔtɩnaa yɔ, kʋm tomaatɩ kɩsɛɛmʋʋ.
  status: draft
s11:
  fr: Cueillez le gombo jeune, quand sa pointe casse encore.
  text: Kʋm gombo cikpeluu, alɩwaatʋ ndʋ kɩ-nɔɔ pɩzɩɣ kɩpɛlɩ yɔ.
  status: draft
s12:
  fr: Cueillez le piment avec sa queue.
  text: Kʋm piment nɛ kɩ-queue.
  status: draft
s36:
  fr: Pour le sécher, étalez-le sur une natte surélevée, jamais par terre.
  text: Se kɩwɩlɩ lɛ, ɖʋ-kʋ natte ŋgʋ pakpazɩ ɛsɔdaa yɔ kɩ-yɔɔ. Taaɖʋ-kʋ tataa kaʋ.
  status: draft
s13:
  fr: Coupez le gboma et l'adémè à 15 cm du sol, presque une main ouverte.
  text: Cɛ gboma nɛ adémè, nɛ ŋyele 15 cm tɛtʋ yɔɔ. Pɩñɔtɩnɩ nandaka ŋga pokuli yɔ.
  status: draft
s14:
  fr: Ainsi, ils repoussent.
  text: Yee ŋlabɩ mbʋ yɔ, patasɩɣ ñɔʋ.
  status: draft
s15:
  fr: Rincez les feuilles seulement avec une eau bonne à boire.
  text: Ñalɩ hatʋ nɛ lɩm mbʋ pɩwɛ ɖeu se pɔñɔɔ yɔ ɖeke.
  status: draft
s16:
  fr: Arrachez les oignons quand au moins un sur deux a les feuilles couchées.
  text: Yee oignon waa naalɛ taa kʋɖʋm hatʋ ɛhɩnaa, yaa pɩkɩlɩ mbʋ yɔ, kpɛzɩ oignon waa.
  status: draft
s17:
  fr: Laissez-les sécher 1 à 2 semaines.
  text: Yele nɛ pawɩlɩ kpɩtaʋ 1 nɛ piwolo 2.
  status: draft
s18:
  fr: Coupez les feuilles à 5 cm de l'oignon, soit trois doigts.
  text: Cɛ hatʋ nɛ ŋyele 5 cm oignon yɔɔ, ɛzɩ niwee naadozo yɔ.
  status: draft
s19:
  fr: Gardez les oignons sans blessure sur une étagère bien aérée.
  text: Sɩɩ oignon waa mba pɛfɛyɩnɩ heŋ yɔ étagère yɔɔ, ɖenɖe helim sʋʋ camɩyɛ yɔ.
  status: draft
s37:
  fr: Vendez vite les oignons blessés ou à gros cou, car ils pourrissent.
  text: Pɛɖɩ lɔŋ oignon waa mba pɛwɛnɩ heŋ yaa liu sɔsɔʋ yɔ, mbʋ pʋyɔɔ yɔ pɛwɛɛkɩɣ.
  status: draft
s20:
  fr: Mettez tout de suite la récolte à l'ombre.
  text: Sɩɩ kʋmtʋ kuzotuu tɛɛ kpaagbaa.
  status: draft
s21:
  fr: Retirez les fruits abîmés.
  text: Lɩzɩ kʋmtʋ taa pee wena awɛɛkaa yɔ.
  status: draft
s22:
  fr: Séparez les plus beaux, pour les vendre plus cher.
  text: Sɩɩ ndɩ wena akɩlɩ ɖeu yɔ, nɛ ŋpɛɖɩ-yɛ liidiye sakɩyɛ pɩkɩlɩ.
  status: draft
s23:
  fr: Transportez les tomates dans des caisses basses.
  text: Woni tomaatɩ aɖakasɩ nzɩ sɩfɛyɩ cukaŋ yɔ sɩ-taa.
  status: draft
s24:
  fr: L'erreur courante, c'est de tout semer en même temps que les voisins.
  text: Ɛyaa sakɩyɛ yiɣduu kɛlɛ se poɖuu pɩtɩŋa alɩwaatʋ kʋɖʋmtʋ taa nɛ pɔ-cɔlɔ ñɩma.
  status: draft
s25:
  fr: Tout le monde récolte ensemble, et le prix tombe.
  text: Ɛyaa tɩŋa kʋŋ alɩwaatʋ kʋɖʋmtʋ taa, nɛ liidiye tiki.
  status: draft
s26:
  fr: Par exemple, une année, le grand panier est tombé de 65 000 à 7 000 francs.
  text: Ɖɩkpaɣ ɛzɩ pɩnaɣ nakɛyɛ taa, panier sɔsɔʋ liidiye tibi kpaɣnɩ 65 000 nɛ piwolo 7 000 francs.
  status: draft
s27:
  fr: Cultivez plusieurs légumes, et semez une nouvelle planche toutes les 2 à 3 semaines.
  text: Hayɩ ɖozi hatʋ ndɩ ndɩ. Paa kpɩtaŋ 2 nɛ piwolo 3 weyi lɛ, ɖuu planche kɩfalʋʋ yɔɔ.
  status: draft
s28:
  fr: Cherchez votre acheteur avant de planter.
  text: Pʋcɔ nɛ ŋsɔ tɩŋ lɛ, ñɩnɩ weyi ɛkaɣ yabʋ yɔ.
  status: draft
s29:
  fr: Retenez trois choses.
  text: Tɔzɩ tɔm naadozo yɔɔ.
  status: draft
s30:
  fr: Récoltez quand il fait frais.
  text: Kʋm alɩwaatʋ ndʋ nikaɣ wɛɛ yɔ.
  status: draft
s31:
  fr: Gardez la récolte à l'ombre, dans des caisses basses.
  text: Sɩɩ kʋmtʋ kuzotuu tɛɛ, aɖakasɩ nzɩ sɩfɛyɩ cukaŋ yɔ sɩ-taa.
  status: draft
s32:
  fr: Semez en plusieurs fois, pour vendre plus longtemps.
  text: Ɖuu alɩwaatʋ ndɩ ndɩ taa, nɛ pɩsa nɛ ŋpɛɖɩ alɩwaatʋ sakɩyɛ pɩkɩlɩ.
  status: draft
s33:
  fr: À la prochaine récolte, pesez les légumes d'une planche.
  text: Kʋmtʋ ndʋ tɩkɔŋ yɔ tɩ-taa, maɣzɩ planche kʋɖʋm ɖozi hatʋ yuŋ.
  status: draft
s34:
  fr: Vendez les plus beaux à part.
  text: Pɛɖɩ ndɩ ndʋ tɩkɩlɩ ɖeu yɔ.
  status: draft
s35:
  fr: Notez vos ventes et vos dépenses dans l'application.
  text: Ma application taa mbʋ ŋpɛdaa yɔ nɛ liidiye nɖɩ ŋhɛyaa yɔ.
  status: draft
q1.prompt:
  fr: Vos tomates partent pour un marché lointain. Lesquelles cueillez-vous ?
  text: Ño-tomaatɩ woki kɩyakʋ ŋgʋ kɩwɛ poliŋ yɔ. Pee wena ŋkʋŋ ?
  status: draft
q1.a:
  fr: Celles qui commencent à rougir.
  text: Wena apaɣzɩ pɩsʋʋ kɩsɛɛmɩm yɔ.
  status: draft
q1.b:
  fr: Celles qui sont bien rouges.
  text: Wena apɩsɩ kɩsɛɛmɩm camɩyɛ yɔ.
  status: draft
q1.c:
  fr: Celles qui sont petites et toutes vertes.
  text: Wena awɛ cikpena nɛ tɩŋ hatʋ tomnaɣ yɔ.
  status: draft
q1.explanation:
  fr: Elles sont encore fermes, et elles finissent de mûrir en route.
  text: Awɛ ɖoŋ, nɛ atɛzɩɣ pɩʋ nʋmɔʋ taa.
  status: draft
q2.prompt:
  fr: Un acheteur arrive. Après votre traitement, il reste des jours d'attente. Que faites-vous ?
  text: Nɔɔyʋ kɔŋ se ɛya. Ŋɖʋ pesticide, nɛ ɖaŋʋʋ kɩyakɩŋ kazaa. Ɛbɛ ŋlakɩ ?
  status: draft
q2.a:
  fr: Je cueille et je lave bien.
  text: Mankʋŋ nɛ mañalɩ camɩyɛ.
  status: draft
q2.b:
  fr: Je lui demande de revenir après l'attente.
  text: Meheyiɣ-i se ɛpɩsɩ ɛkɔɔ ɖaŋʋʋ kɩyakɩŋ wayɩ.
  status: draft
q2.c:
  fr: Je cueille seulement les fruits mûrs.
  text: Mankʋŋ pee wena apɩwa yɔ ɖeke.
  status: draft
q2.explanation:
  fr: Cueillis trop tôt, les légumes portent encore du poison.
  text: Yee ŋkʋm ɖozi hatʋ pʋcɔ nɛ kɩyakɩŋ tɛ yɔ, sɔtʋ kazɩɣ tɩ-yɔɔ.
  status: draft
q3.prompt:
  fr: Vous emportez vos tomates au marché. Dans quoi les mettez-vous ?
  text: Ŋwokini ño-tomaatɩ kɩyakʋ. Ɛbɛ taa ŋɖʋʋ pee ?
  status: draft
q3.a:
  fr: Dans un grand panier profond.
  text: Panier sɔsɔʋ ŋgʋ kɩwɛ cukaŋ yɔ kɩ-taa.
  status: draft
q3.b:
  fr: Dans des sacs bien attachés.
  text: Huyiŋ weyi pɔhɔkɩ camɩyɛ yɔ ɩ-taa.
  status: draft
q3.c:
  fr: Dans des caisses basses.
  text: Aɖakasɩ nzɩ sɩfɛyɩ cukaŋ yɔ sɩ-taa.
  status: draft
q3.explanation:
  fr: Dans une caisse basse, les tomates du fond restent entières.
  text: Aɖakaɣ ŋga kɛfɛyɩ cukaŋ yɔ ka-taa, tomaatɩ pee wena awɛ pɩ-tɛɛ yɔ aayɔkʋʋ.
  status: draft
q4.prompt:
  fr: Quand le gombo est-il bon à cueillir ?
  text: Alɩwaatʋ ndʋ tɩ-taa pɩwɛ ɖeu se pakʋm gombo ?
  status: draft
q4.a:
  fr: Quand sa pointe casse encore.
  text: Alɩwaatʋ ndʋ kɩ-nɔɔ pɩzɩɣ kɩpɛlɩ yɔ.
  status: draft
q4.b:
  fr: Quand il est gros et dur.
  text: Alɩwaatʋ ndʋ kɩpaɣlaa nɛ kɩwɛ ɖoŋ yɔ.
  status: draft
q4.c:
  fr: Quand sa pointe plie sans casser.
  text: Alɩwaatʋ ndʋ kɩ-nɔɔ kpiyiɣ ɛlɛ kɩɩpɛlɩɣ yɔ.
  status: draft
q4.explanation:
  fr: Une pointe qui casse montre un gombo tendre, facile à vendre.
  text: Yee gombo nɔɔ ɛpɛlɩɣ yɔ, gombo wɛ lɛbɛ lɛbɛ, nɛ kɩ-pɛdʋʋ wɛ kɛlɛʋ.
  status: draft
q5.prompt:
  fr: Quel signe montre que les oignons sont prêts ?
  text: Ɛbɛ wɩlɩɣnɩ se oignon waa talɩ kʋmtʋ ?
  status: draft
q5.a:
  fr: Les feuilles sont bien droites.
  text: Hatʋ sɩŋ siɣsiɣ.
  status: draft
q5.b:
  fr: Un sur deux a les feuilles couchées.
  text: Naalɛ taa kʋɖʋm hatʋ hɩnaa.
  status: draft
q5.c:
  fr: Les premières fleurs sortent.
  text: Kajalaɣ hɛtʋ lɩɣ.
  status: draft
q5.explanation:
  fr: Les feuilles se couchent quand l'oignon est mûr.
  text: Yee oignon ɛpɩwa yɔ, kɩ-hatʋ hɩŋ.
  status: draft
q6.prompt:
  fr: Tous vos voisins sèment la tomate cette semaine. Que faites-vous ?
  text: Ñɔ-cɔlɔ ñɩma tɩŋa ɖuu tomaatɩ kpɩtaʋ kʋnɛ kɩ-taa. Ɛbɛ ŋlakɩ ?
  status: draft
q6.a:
  fr: Je sème tout avec eux.
  text: Monɖuu pɩtɩŋa alɩwaatʋ kʋɖʋmtʋ taa nɛ wɛ.
  status: draft
q6.b:
  fr: Je sème deux fois plus de tomates qu'eux.
  text: Monɖuu tomaatɩ nɛ pɩkɩlɩ-wɛ nabʋlɛ.
  status: draft
q6.c:
  fr: Je sème en plusieurs fois.
  text: Monɖuu alɩwaatʋ ndɩ ndɩ taa.
  status: draft
q6.explanation:
  fr: Quand tout le monde récolte ensemble, le prix tombe.
  text: Yee ɛyaa tɩŋa ɩkʋŋ alɩwaatʋ kʋɖʋmtʋ taa yɔ, liidiye tiki.
  status: draft
q7.prompt:
  fr: Vos oignons sont secs. Vous voulez les vendre plus tard. Où les gardez-vous ?
  text: Ño-oignon waa wɩlaa. Ŋsɔɔlaa se ŋpɛɖɩ-wɛ pʋwayɩ. Le pɩwɛɛ se ŋsɩɩ-wɛ ?
  status: draft
q7.a:
  fr: Sur une étagère aérée.
  text: Étagère yɔɔ, ɖenɖe helim sʋʋ yɔ.
  status: draft
q7.b:
  fr: En tas par terre, sous une bâche.
  text: Ɖama yɔɔ tataa, bâche tɛɛ.
  status: draft
q7.c:
  fr: Dans un sac en plastique fermé.
  text: Aŋŋwana huyuu ŋgʋ paɖɩɣ kɩ-nɔɔ yɔ kɩ-taa.
  status: draft
q7.explanation:
  fr: L'air garde les oignons secs. Enfermés, ils pourrissent.
  text: Helim yeki nɛ oignon waa wɛɛ wɩlɩŋ. Yee paɖɩɣ-wɛ yɔ, pɛwɛɛkɩɣ.
  status: draft
alt.crate-and-basket:
  fr: Un panier profond vu en coupe au soleil, aux tomates écrasées au fond, porte une croix, et une caisse basse de tomates intactes à l'ombre porte une coche.
  text: Panier cukaŋ ñɩŋgʋ wɛ wɩsɩ taa, pɩ-tɛɛ tomaatɩ yɔkaa, nɛ kɩwɛnɩ croix. Aɖakaɣ ŋga kɛfɛyɩ cukaŋ yɔ kɛwɛ kuzotuu tɛɛ, ko-tomaatɩ wɛ ɖeu, nɛ kɛwɛnɩ coche.
  status: draft
alt.tomato-colours:
  fr: Quatre tomates vont du vert au rouge, avec un camion sur une longue route sous celle qui commence à rougir, et un étal de village sous la rouge.
  text: Tomaatɩ pee naanza, kpaɣnɩ tɩŋ hatʋ tomnaɣ nɛ piwolo kɩsɛɛmɩm. Lɔɔɖɩyɛ wɛ nɖɩ ɖɩpaɣzɩ pɩsʋʋ kɩsɛɛmɩyɛ yɔ ɖɩ-tɛɛ. Kɩyakʋ cikpeluu wɛ kɩsɛɛmɩyɛ tɛɛ.
  status: draft
alt.okra-and-leaves:
  fr: À gauche un pouce casse la pointe d'un jeune gombo, à droite un couteau coupe un gboma à 15 cm du sol, au-dessus de jeunes pousses.
  text: Nɩmɩyɛ yɔɔ, niye pɛlɩɣ gombo cikpeluu nɔɔ. Nɩwaŋ yɔɔ, sɩɣa cɛkɩ gboma nɛ keyele 15 cm tɛtʋ yɔɔ nɛ hatʋ kɩfatʋ.
  status: draft
alt.onion-harvest:
  fr: Sur une planche, deux oignons sur trois ont les feuilles couchées, et une flèche mène à des oignons secs sur une étagère aérée sous un toit de paille.
  text: Planche yɔɔ, oignon waa naadozo taa naalɛ hatʋ hɩnaa. Ñɩmɩyɛ woki oignon waa mba pawɩlaa yɔ pɔ-cɔlɔ, étagère yɔɔ, ñɩtʋ kɩwɩlɩtʋ tɛɛ.
  status: draft
alt.two-grades:
  fr: Sous un arbre, une maraîchère trie les grosses tomates et les petites dans deux caisses basses, près d'une balance, les fruits abîmés mis à part.
  text: Tɩʋ tɛɛ, halʋ haɖʋ ɖʋʋ tomaatɩ pee sɔsɔna nɛ cikpena aɖakasɩ naalɛ ndɩ ndɩ taa, balance cɔlɔ. Pee wena awɛɛkaa yɔ awɛ ndɩ.
  status: draft
alt.glut:
  fr: Un marché avec un seul grand panier de tomates affiche 65 000 F, et le même marché encombré de paniers affiche 7 000 F.
  text: Kɩyakʋ taa wɛ tomaatɩ panier sɔsɔʋ kʋɖʋm ɖeke, nɛ pama se 65 000 F. Kɩyakʋ kʋɖʋmʋʋ ŋgʋ kisu panier waa, nɛ pama se 7 000 F.
  status: draft
alt.one-in-four:
  fr: Quatre tomates sont alignées devant un panier marqué 6 000 F, trois intactes et une écrasée, marquée d'une croix et de 1 500 F.
  text: Tomaatɩ pee naanza wɛ panier 6 000 F ñɩŋgʋ ɛsɩndaa. Naadozo wɛ ɖeu. Kʋɖʋmɖɩyɛ yɔkaa, ɖɩwɛnɩ croix, nɛ pama se 1 500 F.
  status: draft
