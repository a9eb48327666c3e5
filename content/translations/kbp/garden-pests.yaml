title:
  fr: Protéger les légumes sans s'empoisonner
  text: Ɖozi hatʋ yɔɔ kandʋʋ nɛ sɔtʋ ɛtaakpa-ŋ
  status: draft
s1:
  fr: Vos plants ont des feuilles trouées, jaunes ou fanées.
  text: Ña-tɩŋ hatʋ wɛnɩ pɔŋ, yaa tɩpɩsɩ sʋtʋ sɛmɩŋ, yaa tɩwɩlaa.
  status: draft
s2:
  fr: Vous pensez au pesticide, le produit de traitement.
  text: Ŋmaɣzɩɣ pesticide yɔɔ, kɔyɛ nɖɩ paɖʋʋ tɩŋ yɔɔ yɔ.
  status: draft
s3:
  fr: Mais c'est un poison, pour vous et pour vos clients.
  text: Ɛlɛ pesticide kɛ sɔtʋ ñɔ-yɔɔ nɛ mba payakɩ ño-ɖozi hatʋ yɔ pɔ-yɔɔ.
  status: draft
s4:
  fr: Un flacon inutile vous coûte par exemple 5 000 francs.
  text: Ɖɩkpaɣ ɛzɩ ŋhɛyɩɣ 5 000 francs kokola ŋgʋ kɩfɛyɩnɩ wazaɣ yɔ kɩ-yɔɔ.
  status: draft
s5:
  fr: Certains plants de tomate ont de petites feuilles jaunes et enroulées.
  text: Tomaatɩ tɩŋ nɩɩyɩ hatʋ wɛ cikpetu nɛ sʋtʋ sɛmɩŋ, nɛ tikpiyaa.
  status: draft
s6:
  fr: D'autres fanent d'un coup, encore verts, sur une terre humide.
  text: Lɛɛŋ wɩlɩɣ kpaagbaa, paa tɛtʋ wɛnɩ lɩm nɛ ɩ-hatʋ tɔlɩm tɛlɛɣzɩ yɔ.
  status: draft
s7:
  fr: Aucun produit ne guérit ces deux maladies.
  text: Pesticide nakʋyʋ ɛɛpɩzɩɣ nɛ kɩwaa kʋdɔmɩŋ naalɛ ɛnɩ.
  status: draft
s8:
  fr: Arrachez vite ces plants, pour sauver les autres.
  text: Kpɛzɩ tɩŋ ɛnɩ lɔŋ, nɛ ŋya lɛɛŋ ñʋʋ.
  status: draft
s37:
  fr: Là où ils fanent, évitez tomate, piment et gboma pendant au moins trois ans.
  text: Ɖenɖe tɩŋ wɩlɩɣ yɔ, ɖaŋ pɩnzɩ naadozo yaa pɩkɩlɩ mbʋ pʋcɔ nɛ ŋhayɩ tomaatɩ, piment yaa gboma.
  status: draft
s9:
  fr: "Regardez souvent sous les feuilles : les insectes s'y cachent."
  text: "Cɔna hatʋ tɛɛ ɖoŋ ɖoŋ : peeɖe kpaŋdɩkpama mɛlɩɣ."
  status: draft
s10:
  fr: Laissez vivre les coccinelles et les araignées.
  text: Yele coccinelle waa nɛ araignée waa nɛ pacaɣ wezuu.
  status: draft
s11:
  fr: Elles mangent ces insectes.
  text: Pɔtɔkɩ kpaŋdɩkpama ana.
  status: draft
s12:
  fr: Enlevez les chenilles, les feuilles attaquées et les fruits percés.
  text: Lɩzɩ chenille waa, hatʋ ndʋ tɩwɛɛkaa yɔ, nɛ pee wena awɛnɩ pɔŋ yɔ.
  status: draft
s13:
  fr: Enterrez-les loin des planches.
  text: Pim pɩtɩŋa poliŋ nɛ planche waa.
  status: draft
s14:
  fr: Si l'attaque continue, montrez une feuille au conseiller.
  text: Yee tɩŋ wɛɛkʋʋ ɛtɛtɛm yɔ, wɩlɩ haɖaʋ lɔŋ tasɩyʋ hayʋʋ nakʋyʋ.
  status: draft
s38:
  fr: Contre les taches, attachez les tomates à des piquets, loin du sol.
  text: Se yʋsasɩ ɩtaakɔɔ lɛ, hɔkɩ tomaatɩ tɩŋ ɖaŋ yɔɔ, poliŋ nɛ tɛtʋ.
  status: draft
s39:
  fr: Si l'oignon porte des traits argentés, arrosez plus régulièrement.
  text: Yee canzɩ kʋhʋlʋmsɩ ɩwɛ oignon yɔɔ yɔ, ñaɣ pana nɛ ŋmɩzɩ lɩm tam pɩ-alɩwaatʋ taa.
  status: draft
s40:
  fr: Si le gombo est tout troué, couvrez les jeunes plants d'un filet.
  text: Yee gombo ɛwɛnɩ pɔŋ sakɩyɛ yɔ, huuzi tɩŋ cikpeŋ yɔɔ nɛ filet.
  status: draft
s41:
  fr: "Retirez les feuilles de gboma couvertes de fines toiles : l'insecticide aggrave souvent cette attaque."
  text: Lɩzɩ gboma hatʋ ndʋ tɩ-yɔɔ wɛ toile waa cikpema yɔ. Ɖoŋ ɖoŋ lɛ, insecticide sɔzʋʋ wɛɛkʋʋ mbʋ pɩ-yɔɔ.
  status: draft
s15:
  fr: S'il faut traiter, prenez un produit autorisé au Togo pour ce légume.
  text: Yee pɩwɛɛ se ŋɖʋ pesticide yɔ, kpaɣ ŋgʋ paha kɩ-nʋmɔʋ Togo taa ɖozi hatʋ ndʋ tɩ-yɔɔ yɔ.
  status: draft
s42:
  fr: Respectez la dose de l'étiquette, sans mélanger les produits.
  text: Tɩŋ dose ŋgʋ pama étiquette yɔɔ yɔ. Taakpɛndɩ pesticide waa.
  status: draft
s16:
  fr: N'utilisez jamais un produit du coton, ni l'eau de tabac.
  text: Taalabɩnɩ coton pesticide yaa taba lɩm tʋmɩyɛ kaʋ.
  status: draft
s17:
  fr: Portez gants, bottes, habits longs, lunettes et vrai masque, même pour le neem.
  text: Suu gants, naakoma sɔsɔna, tokonaa kɩɖaɣlaa, lunettes nɛ toovenim masque, paa pɩkɛ neem yɔ.
  status: draft
s18:
  fr: Éloignez les enfants, les femmes enceintes et celles qui allaitent.
  text: Pɩwɛɛ se piya, halaa mba pɛwɛ enceintes yɔ, nɛ halaa mba pahaɣ piya hɩɖɛ yɔ, pɛwɛɛ poliŋ.
  status: draft
s19:
  fr: Rincez trois fois le flacon vide, en versant l'eau dans le pulvérisateur.
  text: Kokola taa pesticide tɛma lɛ, ñalɩ kɩ-taa nabudozo nɛ ŋpɩyɩ lɩm mbʋ pulvérisateur taa.
  status: draft
s43:
  fr: Percez-le, et ne le réutilisez jamais.
  text: La pɔʋ kokola yɔɔ. Taatasɩ-kʋ labɩnaʋ tʋmɩyɛ kaʋ.
  status: draft
s20:
  fr: Si le produit vous touche, déshabillez-vous et lavez-vous au savon.
  text: Yee pesticide etukuni-ŋ yɔ, lɩzɩ ño-tokonaa nɛ ŋsɔ lɩm nɛ fɔɔfɔɔ.
  status: draft
s21:
  fr: Rincez un œil touché pendant 15 minutes, à l'eau propre.
  text: Yee kitukuni ɛsɩyɛ yɔ, ñalɩ-ɖɩ nɛ lɩm kɩbam cɛcɛsɩ 15.
  status: draft
s22:
  fr: Si quelqu'un avale du produit, ne le faites pas vomir.
  text: Yee nɔɔyʋ eli pesticide yɔ, taala nabʋyʋ se pɩkɔnɩ-ɩ tɔʋ.
  status: draft
s23:
  fr: Ne donnez ni lait, ni huile, ni alcool.
  text: Taaha-ɩ naalɩm. Taaha-ɩ num. Taaha-ɩ sʋlʋm.
  status: draft
s24:
  fr: Dans tous ces cas, allez immédiatement au centre de santé, avec l'étiquette.
  text: Pʋnɛ pɩtɩŋa pɩ-taa lɛ, kpaɣ étiquette nɛ ŋwolo ɖɔkɔtɔ kpaagbaa.
  status: draft
s25:
  fr: L'erreur grave, c'est de traiter la veille du marché.
  text: Yiɣduu sɔsɔm kɛlɛ pesticide ɖʋʋ sɔnɔ nɛ kɩyakʋ taa pɛdʋʋ cee.
  status: draft
s26:
  fr: Faites lire l'étiquette, qui donne les jours à attendre avant la récolte.
  text: Yele nɛ pakalɩ-ŋ étiquette. Kɩwɩlɩɣ kɩyakɩŋ weyi pɩwɛɛ se ŋɖaŋ pʋcɔ nɛ ŋkʋm yɔ.
  status: draft
s27:
  fr: Si vous devez cueillir plus tôt, n'utilisez pas ce produit.
  text: Yee pɩwɛɛ se ŋkʋm pʋcɔ nɛ kɩyakɩŋ ɛnɩ ɩtɛ yɔ, taaɖʋ pesticide ŋgʋ.
  status: draft
s28:
  fr: Attention au gboma, à l'adémè et au gombo, que l'on cueille souvent.
  text: "Kpaɣ ña-tɩ nɛ gboma, adémè nɛ gombo : pakʋŋ-wɛ ɖoŋ ɖoŋ."
  status: draft
s29:
  fr: Laver les légumes ne remplace pas l'attente.
  text: Paa ŋñalɩ ɖozi hatʋ yɔ, pɩwɛɛ se ŋɖaŋ.
  status: draft
s30:
  fr: Retenez trois choses.
  text: Tɔzɩ tɔm naadozo yɔɔ.
  status: draft
s31:
  fr: Enlevez d'abord à la main les parties attaquées.
  text: Kajalaɣ lɛ, lɩzɩ nɛ nesi hɔɔlɩŋ weyi ɩwɛɛkaa yɔ.
  status: draft
s32:
  fr: Demandez conseil et protégez-vous avant de traiter.
  text: Pʋcɔ nɛ ŋɖʋ pesticide lɛ, pɔzɩ lɔŋ tasʋʋ nɛ ŋkandɩ ña-tɩ yɔɔ.
  status: draft
s33:
  fr: Respectez les jours d'attente avant de cueillir.
  text: Ɖaŋ nɛ ɖaŋʋʋ kɩyakɩŋ tɛ pʋcɔ nɛ ŋkʋm.
  status: draft
s34:
  fr: Cette semaine, retournez les feuilles de vingt plants.
  text: Kpɩtaʋ kʋnɛ kɩ-taa, cɔna tɩŋ nɛɛlɛ hatʋ tɛɛ.
  status: draft
s35:
  fr: Comptez les plants attaqués ou malades.
  text: Kalɩ tɩŋ weyi ɩwɛɛkaa yaa ɩwɛnɩ kʋdɔŋ yɔ.
  status: draft
s36:
  fr: Comptez aussi les coccinelles et les araignées.
  text: Kalɩ ɖɔɖɔ coccinelle waa nɛ araignée waa.
  status: draft
q1.prompt:
  fr: Un plant de tomate fane d'un coup, encore vert, sur une terre humide. Que faites-vous ?
  text: Tomaatɩ tɩʋ wɩlɩɣ kpaagbaa, paa tɛtʋ wɛnɩ lɩm nɛ kɩ-hatʋ tɔlɩm tɛlɛɣzɩ yɔ. Ɛbɛ ŋlakɩ ?
  status: draft
q1.a:
  fr: Je traite contre les insectes.
  text: Manɖʋʋ pesticide se kɩkʋ kpaŋdɩkpama.
  status: draft
q1.b:
  fr: Je lui donne de l'engrais.
  text: Mahaɣ-kʋ anaasayɩ huɖe.
  status: draft
q1.c:
  fr: J'arrache ce plant.
  text: Mɛnkpɛzɩɣ tɩʋ ŋgʋ.
  status: draft
q1.explanation:
  fr: Aucun produit ne guérit cette maladie. Arracher le plant protège les autres.
  text: Pesticide nakʋyʋ ɛɛpɩzɩɣ nɛ kɩwaa kʋdɔŋ ŋgʋ. Yee ŋkpɛzɩ tɩʋ yɔ, ŋkandɩ lɛɛŋ yɔɔ.
  status: draft
q2.prompt:
  fr: Vous trouvez des coccinelles sur votre gombo. Que faites-vous ?
  text: Ŋna coccinelle waa ño-gombo yɔɔ. Ɛbɛ ŋlakɩ ?
  status: draft
q2.a:
  fr: Je les laisse vivre.
  text: Meyeki-wɛ nɛ pacaɣ wezuu.
  status: draft
q2.b:
  fr: Je les écrase.
  text: Manazɩɣ-wɛ nɛ mankʋ.
  status: draft
q2.c:
  fr: Je traite toute la planche.
  text: Manɖʋʋ pesticide planche tɩŋa yɔɔ.
  status: draft
q2.explanation:
  fr: Les coccinelles mangent les insectes qui abîment vos légumes.
  text: Coccinelle waa tɔkɩ kpaŋdɩkpama wena awɛɛkɩɣ ño-ɖozi hatʋ yɔ.
  status: draft
q3.prompt:
  fr: Plusieurs tomates sont percées de petits trous. Qu'en faites-vous ?
  text: Tomaatɩ pee sakɩyɛ wɛnɩ pɔŋ cikpeŋ. Ɛbɛ ŋlakɩnɩ-yɛ ?
  status: draft
q3.a:
  fr: Je les jette dans l'allée.
  text: Mɔlɔʋ-yɛ nʋmɔʋ taa.
  status: draft
q3.b:
  fr: Je les enterre loin des planches.
  text: Menpiŋ-yɛ poliŋ nɛ planche waa.
  status: draft
q3.c:
  fr: Je les laisse sur le plant.
  text: Meyeki-yɛ tɩʋ yɔɔ.
  status: draft
q3.explanation:
  fr: Un fruit percé peut cacher une chenille. Laissé au jardin, il étend l'attaque.
  text: Chenille pɩzɩɣ kɩmɛlɩ piye nɖɩ ɖɩwɛnɩ pɔʋ yɔ ɖɩ-taa. Yee ŋyebi-ɖɩ kaɖaɣ taa yɔ, pee lɛɛna kaɣ wɛɛkʋʋ.
  status: draft
q4.prompt:
  fr: S'il faut traiter le gboma, quel produit choisissez-vous ?
  text: Yee pɩwɛɛ se ŋɖʋ gboma yɔɔ pesticide yɔ, pesticide ŋgʋ ŋlɩzɩɣ ?
  status: draft
q4.a:
  fr: Un produit vendu pour le coton.
  text: Pesticide ŋgʋ pɛpɛdɩɣ coton yɔɔ yɔ.
  status: draft
q4.b:
  fr: Le produit qui reste chez le voisin.
  text: Pesticide ŋgʋ kɩkazɩ mɔn-cɔlɔ tʋ tɛ yɔ.
  status: draft
q4.c:
  fr: Un produit autorisé au Togo pour le gboma.
  text: Pesticide ŋgʋ paha kɩ-nʋmɔʋ Togo taa gboma yɔɔ yɔ.
  status: draft
q4.explanation:
  fr: Un autre produit peut empoisonner ceux qui mangent vos légumes.
  text: Pesticide lɛɛkʋ sɔtʋ pɩzɩɣ tɩkpa mba pɔtɔkɩ ño-ɖozi hatʋ yɔ.
  status: draft
q5.prompt:
  fr: Vous cueillez demain. L'étiquette du produit demande plusieurs jours d'attente. Que faites-vous ?
  text: Cee ŋkʋŋ. Pesticide étiquette pɔzʋʋ se ŋɖaŋ kɩyakɩŋ sakɩyɛ. Ɛbɛ ŋlakɩ ?
  status: draft
q5.a:
  fr: Je renonce à ce produit.
  text: Menkiziɣ pesticide ŋgʋ kɩ-ɖʋʋ.
  status: draft
q5.b:
  fr: Je traite, puis je lave les légumes.
  text: Manɖʋʋ pesticide, nɛ pʋwayɩ mañalɩ ɖozi hatʋ.
  status: draft
q5.c:
  fr: Je traite très tôt ce matin.
  text: Manɖʋʋ pesticide sɔnɔ tanaŋ tɛɛ cu.
  status: draft
q5.explanation:
  fr: Le poison resterait dans les légumes. Laver ne remplace pas l'attente.
  text: Sɔtʋ kaɣ caɣʋ ɖozi hatʋ taa. Paa ŋñalɩ-tʋ yɔ, pɩwɛɛ se ŋɖaŋ.
  status: draft
q6.prompt:
  fr: Un voisin a avalé du pesticide. Que faites-vous ?
  text: Ñɔ-cɔlɔ tʋ li pesticide. Ɛbɛ ŋlakɩ ?
  status: draft
q6.a:
  fr: Je le fais vomir.
  text: Malakɩ nabʋyʋ se pɩkɔnɩ-ɩ tɔʋ.
  status: draft
q6.b:
  fr: Je l'emmène vite au centre de santé.
  text: Mowokini-i ɖɔkɔtɔ lɔŋ.
  status: draft
q6.c:
  fr: Je lui donne du lait ou de l'huile rouge.
  text: Mahaɣ-ɩ naalɩm yaa num kɩsɛɛmɩm.
  status: draft
q6.explanation:
  fr: Partez tout de suite, avec l'étiquette. Ne le faites pas vomir. Ne donnez ni lait, ni huile.
  text: Kpaɣ étiquette nɛ ŋɖɛɛ kpaagbaa. Taala nabʋyʋ se pɩkɔnɩ-ɩ tɔʋ. Taaha-ɩ naalɩm. Taaha-ɩ num.
  status: draft
q7.prompt:
  fr: Que portez-vous pour traiter, avec vos habits longs ?
  text: Se ŋɖʋ pesticide lɛ, ɛbɛ ŋsuu nɛ pɩkpɛndɩnɩ ño-tokonaa kɩɖaɣlaa ?
  status: draft
q7.a:
  fr: Un chapeau et un foulard sur la bouche.
  text: Hulaɣ, nɛ pɩsaʋ nɔɔ yɔɔ.
  status: draft
q7.b:
  fr: Des bottes seulement.
  text: Naakoma sɔsɔna ɖeke.
  status: draft
q7.c:
  fr: Gants, bottes, lunettes et masque.
  text: Gants, naakoma sɔsɔna, lunettes nɛ masque.
  status: draft
q7.explanation:
  fr: Le poison entre par la peau, les yeux, le nez et la bouche.
  text: Sɔtʋ tɩŋɩɣnɩ tɔnʋʋ, ɛza, mɔɔʋ nɛ nɔɔ nɛ tɩsʋʋ.
  status: draft
alt.under-the-leaf:
  fr: Une main retourne une feuille de tomate trouée et découvre des mouches blanches, des pucerons et une chenille, avec une coccinelle et une araignée marquées d'une coche.
  text: Nandaka kʋsʋʋ tomaatɩ hayʋʋ ŋgʋ kɩwɛnɩ pɔŋ yɔ. Kɩ-tɛɛ wɛ mouches blanches, puceron waa nɛ chenille. Coccinelle nɛ araignée wɛnɩ coche.
  status: draft
alt.curl-and-wilt:
  fr: Deux plants de tomate sont côte à côte, l'un aux petites feuilles jaunes enroulées, l'autre fané mais tout vert sur une terre humide.
  text: Tomaatɩ tɩŋ naalɛ. Lɛɛkʋ hatʋ wɛ cikpetu nɛ sʋtʋ sɛmɩŋ, nɛ tikpiyaa. Lɛɛkʋ wɩlɩɣ, paa tɛtʋ wɛnɩ lɩm nɛ kɩ-hatʋ tɔlɩm tɛlɛɣzɩ yɔ.
  status: draft
alt.remove-by-hand:
  fr: Une maraîchère met dans un seau des tomates percées et des feuilles tachées, sous un plant attaché à un piquet sur un sol propre.
  text: Halʋ haɖʋ ɖʋʋ seau taa tomaatɩ pee wena awɛnɩ pɔŋ yɔ nɛ hatʋ ndʋ tɩwɛnɩ yʋsasɩ yɔ. Pɔhɔkɩ tɩʋ ɖaʋ yɔɔ, nɛ tɛtʋ wɛ cɩɖɩcɩɖɩ.
  status: draft
alt.protected-adult:
  fr: Un adulte porte gants, lunettes, masque, manches longues et pantalon sur les bottes, tandis qu'une femme enceinte et un enfant restent loin derrière la clôture.
  text: Ɛyʋ sɔsɔ suu gants, lunettes, masque, toko kɩɖaɣlʋ nɛ pantalon naakoma sɔsɔna yɔɔ. Halʋ weyi ɛwɛ enceinte yɔ nɛ pɩɣa wɛ poliŋ, clôture wayɩ.
  status: draft
alt.first-aid:
  fr: Trois scènes montrent un bras lavé au savon, un œil rincé près du nombre 15, et une étiquette apportée au centre de santé.
  text: "Kɩlɛmɩŋ naadozo : pañalɩɣ hamʋʋ nɛ fɔɔfɔɔ, pañalɩɣ ɛsɩyɛ nɛ pama se 15, nɛ powokini étiquette ɖɔkɔtɔ."
  status: draft
alt.waiting-days:
  fr: Une file de soleils va d'un pulvérisateur à un panier de gboma coché, avec un panier barré d'une croix sous chaque soleil.
  text: Wɩsɩ kɩlɛmɩŋ tɩŋɩɣ ɖama kpaɣnɩ pulvérisateur nɛ piwolo gboma panier ŋgʋ kɩwɛnɩ coche yɔ. Paa wɩsɩ nzɩ sɩ-tɛɛ lɛ, panier wɛnɩ croix.
  status: draft
alt.other-signs:
  fr: Quatre gros plans montrent une tomate à tache creuse, une feuille d'oignon rayée d'argent, une feuille de gombo criblée de trous et une feuille de gboma piquetée sous une fine toile.
  text: "Kɩlɛmɩŋ naanza : tomaatɩ nɛ yʋsaɣ, oignon hayʋʋ nɛ canzɩ kʋhʋlʋmsɩ, gombo hayʋʋ nɛ pɔŋ sakɩyɛ, nɛ gboma hayʋʋ nɛ yʋsasɩ cikpesi toile tɛɛ."
  status: draft
alt.tempted:
  fr: Devant des plants aux feuilles trouées et jaunies, un maraîcher pense, dans une bulle, à un flacon à tête de mort.
  text: Tɩŋ hatʋ wɛnɩ pɔŋ nɛ tɩpɩsɩ sʋtʋ sɛmɩŋ. Ɩ-ɛsɩndaa, haɖʋ maɣzɩɣ kokola ŋgʋ kɩ-yɔɔ wɛ sɩɖʋ ñʋʋ yɔ kɩ-yɔɔ.
  status: draft
