title:
  fr: Réussir la pépinière et les semis
  text: Pépinière labʋ nɛ ɖuu camɩyɛ
  status: draft
s1:
  fr: La pépinière, c'est la planche où naissent vos plants.
  text: Pépinière kɛ planche ŋgʋ kɩ-yɔɔ ña-tɩŋ cikpeŋ ñɔʋ yɔ.
  status: draft
s2:
  fr: Parfois, les jeunes tiges pourrissent au pied et tombent.
  text: Nabʋyʋ taa, tɩŋ cikpeŋ tige waa tɛɛ wɛɛkɩɣ nɛ pɔtɔlɩ.
  status: draft
s3:
  fr: Cette maladie s'appelle la fonte des semis.
  text: Payaɣ kʋdɔŋ ŋgʋ se fonte des semis.
  status: draft
s4:
  fr: Un sachet de semence coûte par exemple 3 000 francs.
  text: Ɖɩkpaɣ ɛzɩ ɖomaɣ sachet kʋɖʋm liidiye kɛ 3 000 francs.
  status: draft
s5:
  fr: Si la pépinière meurt, vous payez deux fois.
  text: Yee pépinière tɩŋ ɩsɩba yɔ, ŋhɛyɩɣ nabʋlɛ.
  status: draft
s7:
  fr: Loin des vieilles tomates, faites une planche haute, avec du compost mûr.
  text: Poliŋ nɛ tomaatɩ tɩŋ kɩbɩŋ, la planche ŋgʋ kɩkʋyaa yɔ. Ɖʋ kɩ-taa compost ŋgʋ kɩpɩwa yɔ.
  status: draft
s8:
  fr: Donnez-lui un mètre de large, un grand pas.
  text: Kɩ-walanzɩ ɩtalɩ mɛta kʋɖʋm, grand pas kʋɖʋm.
  status: draft
s9:
  fr: Mouillez-la, puis laissez-la au soleil sous un plastique transparent, 4 à 6 semaines.
  text: Mɩzɩ kɩ-yɔɔ lɩm. Pʋwayɩ lɛ, huuzi kɩ-yɔɔ aŋŋwana transparent nɛ ŋyele-kʋ wɩsɩ taa kpɩtaŋ 4 nɛ piwolo 6.
  status: draft
s10:
  fr: Retirez le plastique, et tracez des lignes tous les 20 cm, une main ouverte.
  text: Lɩzɩ aŋŋwana nɛ ŋla canzɩ. Yele sɩ-hɛkʋ taa 20 cm, ɛzɩ nandaka ŋga pokuli yɔ.
  status: draft
s11:
  fr: Semez une graine de tomate tous les deux doigts, à un ongle de profondeur.
  text: Ɖuu tomaatɩ ɖomaɣ pee kʋɖʋm kʋɖʋm, nɛ ŋyele niwee naalɛ a-hɛkʋ taa. Cukaŋ ɩtalɩ ongle kʋɖʋm.
  status: draft
s12:
  fr: Couvrez la pépinière avec un filet contre les insectes.
  text: Huuzi pépinière yɔɔ nɛ filet se kpaŋdɩkpama ɩtaasʋʋ.
  status: draft
s13:
  fr: Enterrez tous les bords du filet.
  text: Pim filet nɔsɩ tɩŋa tɛtʋ taa.
  status: draft
s14:
  fr: Arrosez doucement, le matin.
  text: Mɩzɩ lɩm hɛɛɛ, tanaŋ tɛɛ.
  status: draft
s15:
  fr: Dès la troisième semaine, arrosez moins, pour rendre les plants solides.
  text: Kpaɣnɩ kpɩtaʋ naadozo ñɩŋgʋ lɛ, pasɩ lɩm mɩzʋʋ yɔɔ, nɛ pɩsa nɛ tɩŋ wɛɛ ɖoŋ.
  status: draft
s16:
  fr: La tomate quitte la pépinière après 25 à 30 jours.
  text: Palɩzɩɣ tomaatɩ pépinière taa kɩyakɩŋ 25 nɛ piwolo 30 wayɩ.
  status: draft
s17:
  fr: Le piment est prêt avec 6 à 8 feuilles.
  text: Yee piment ɛwɛnɩ hatʋ 6 nɛ piwolo 8 yɔ, kɩtalɩ sɔʋ.
  status: draft
s18:
  fr: L'oignon est prêt quand il est gros comme un crayon.
  text: Yee oignon ɛpaɣlɩ ɛzɩ kiriñɔŋ yɔ, kɩtalɩ sɔʋ.
  status: draft
s19:
  fr: Plantez en fin d'après-midi, avec la terre autour des racines.
  text: Sɔ tɩŋ ɖanaɣ yɔɔ, nɛ tɛtʋ ndʋ tɩwɛ ɩ-lila yɔɔ yɔ.
  status: draft
s20:
  fr: Arrosez tout de suite.
  text: Mɩzɩ lɩm kpaagbaa.
  status: draft
s21:
  fr: Le gombo et l'adémè se sèment sans pépinière.
  text: Poɖuu gombo nɛ adémè, paalakɩ pépinière.
  status: draft
s22:
  fr: Trempez les graines de gombo un jour dans l'eau froide.
  text: Ɖʋ gombo ɖomaɣ pee lɩm nikaɣ ñɩmbʋ taa evemiye kʋɖʋmɖɩyɛ.
  status: draft
s36:
  fr: Semez trois graines par trou, à deux doigts de profondeur, puis gardez le meilleur plant.
  text: Ɖuu ɖomaɣ pee naadozo paa pɔʋ ŋgʋ kɩ-taa, cukaŋ niwee naalɛ. Pʋwayɩ lɛ, yele tɩʋ ŋgʋ kɩkɩlɩ ɖeu yɔ ɖeke.
  status: draft
s23:
  fr: Pour réveiller les graines d'adémè, essayez avec une pincée, nouée dans un tissu.
  text: "Se pɩsa nɛ adémè ɖomaɣ pee fe lɛ, maɣzɩ nɛ pee pazɩ yem : hɔkɩ-yɛ pɩsaʋ taa."
  status: draft
s24:
  fr: Avec un bâton, plongez ce tissu 10 secondes dans l'eau qui vient de bouillir.
  text: Kpaɣ ɖaʋ nɛ ŋɖʋnɩ pɩsaʋ ŋgʋ lɩm mbʋ pɩtɛm wasʋʋ lɛɛlɛɛyɔ yɔ pɩ-taa, secondes 10.
  status: draft
s37:
  fr: Laissez sécher une nuit, puis semez.
  text: Yele nɛ pee wɩlɩ ɖoo kʋɖʋm, pʋwayɩ lɛ ɖuu-yɛ.
  status: draft
s38:
  fr: Ne chauffez jamais les autres graines.
  text: Taaɖʋ ɖomaɣ pee lɛɛna soŋaɣ taa kaʋ.
  status: draft
s25:
  fr: Ne mangez jamais les graines d'adémè, c'est un poison.
  text: Taatɔɔ adémè ɖomaɣ pee kaʋ, akɛ sɔtʋ.
  status: draft
s39:
  fr: Entre deux pieds de tomate, de piment ou de gombo, laissez 50 cm, un demi-pas.
  text: Tomaatɩ, piment yaa gombo tɩŋ naalɛ hɛkʋ taa lɛ, yele 50 cm, ɛzɩ pas hɔɔlʋʋ yɔ.
  status: draft
s40:
  fr: Entre les lignes de tomate, laissez 60 cm, la longueur d'un bras.
  text: Tomaatɩ canzɩ hɛkʋ taa lɛ, yele 60 cm, ɛzɩ hamʋʋ ɖaɣlɩkɩŋ yɔ.
  status: draft
s41:
  fr: Écartez les lignes de gombo d'un pas normal, celles de piment d'un grand pas.
  text: Yele pas normal kʋɖʋm gombo canzɩ hɛkʋ taa, nɛ grand pas kʋɖʋm piment canzɩ hɛkʋ taa.
  status: draft
s42:
  fr: Plantez le gboma tous les 20 cm, une main ouverte.
  text: Sɔ gboma nɛ ŋyele tɩŋ hɛkʋ taa 20 cm, ɛzɩ nandaka ŋga pokuli yɔ.
  status: draft
s43:
  fr: Pour l'oignon, comptez une main ouverte entre les lignes, et la moitié entre les plants.
  text: Oignon canzɩ hɛkʋ taa lɛ, yele nandaka ŋga pokuli yɔ. Tɩŋ hɛkʋ taa lɛ, yele kɔ-hɔɔlʋʋ.
  status: draft
s26:
  fr: L'erreur courante, c'est de semer serré et de trop arroser.
  text: Ɛyaa sakɩyɛ yiɣduu kɛlɛ se poɖuu pee ɖama cɔlɔ kpam, nɛ pamɩzɩɣ lɩm nɛ pɩkɩlɩ ɖɔʋ.
  status: draft
s27:
  fr: Les plants deviennent longs, maigres et malades.
  text: Tɩŋ ɖaɣlɩɣ, ɩpɩsɩɣ ñɩɩ, nɛ kʋdɔŋ kpaɣ-ɩ.
  status: draft
s28:
  fr: Gardez les plants courts et solides, aux feuilles bien plates.
  text: Ɖɔkɩ tɩŋ weyi ɩtaɖaɣlɩ, nɛ ɩwɛ ɖoŋ, nɛ ɩ-hatʋ tekpiyi yɔ.
  status: draft
s29:
  fr: Retenez trois choses.
  text: Tɔzɩ tɔm naadozo yɔɔ.
  status: draft
s30:
  fr: Semez en lignes, sans serrer.
  text: Ɖuu canzɩ yɔɔ. Taaɖuu pee ɖama cɔlɔ kpam.
  status: draft
s31:
  fr: Fermez bien le filet.
  text: Ɖɩɣ filet camɩyɛ.
  status: draft
s32:
  fr: Plantez des plants solides, en fin d'après-midi.
  text: Ɖanaɣ yɔɔ lɛ, sɔ tɩŋ weyi ɩwɛ ɖoŋ yɔ.
  status: draft
s33:
  fr: Cette semaine, semez en lignes un carré d'un grand pas de côté.
  text: "Kpɩtaʋ kʋnɛ kɩ-taa, ɖuu canzɩ yɔɔ lone naɖɩyɛ taa : ɖaɣlɩkɩŋ grand pas kʋɖʋm, walanzɩ grand pas kʋɖʋm."
  status: draft
s34:
  fr: Couvrez-le avec un filet.
  text: Huuzi ɖɩ-yɔɔ nɛ filet.
  status: draft
s35:
  fr: Après une semaine, comptez les plants sortis.
  text: Kpɩtaʋ kʋɖʋmʋʋ wayɩ lɛ, kalɩ tɩŋ weyi ɩlɩwa yɔ.
  status: draft
q1.prompt:
  fr: Vous préparez une pépinière de tomate. Où la placez-vous ?
  text: Ŋñɔɔzʋʋ tomaatɩ pépinière. Le ŋlakɩ-kʋ ?
  status: draft
q1.a:
  fr: Entre les vieux pieds de tomate.
  text: Tomaatɩ tɩŋ kɩbɩŋ hɛkʋ taa.
  status: draft
q1.b:
  fr: Sur une planche haute, loin des vieilles tomates.
  text: Planche ŋgʋ kɩkʋyaa yɔ kɩ-yɔɔ, poliŋ nɛ tomaatɩ tɩŋ kɩbɩŋ.
  status: draft
q1.c:
  fr: Dans un creux toujours mouillé.
  text: Pɔʋ ŋgʋ kɩ-taa lɩm wɛ tam yɔ kɩ-taa.
  status: draft
q1.explanation:
  fr: Les vieilles tomates passent leurs maladies aux jeunes plants.
  text: Tomaatɩ tɩŋ kɩbɩŋ haɣ ɩ-kʋdɔmɩŋ tɩŋ cikpeŋ.
  status: draft
q2.prompt:
  fr: Le vent a soulevé un bord de votre filet. Que faites-vous ?
  text: Helim kʋsɩ ñe-filet nɔɔ nakʋyʋ. Ɛbɛ ŋlakɩ ?
  status: draft
q2.a:
  fr: Je le laisse ouvert pour l'air.
  text: Meyeki-kʋ mbʋ se helim ɛsʋʋ.
  status: draft
q2.b:
  fr: J'enlève tout le filet.
  text: Malɩzɩɣ filet tɩŋa.
  status: draft
q2.c:
  fr: J'enterre ce bord.
  text: Menpiŋ nɔɔ ŋgʋ tɛtʋ taa.
  status: draft
q2.explanation:
  fr: Les insectes entrent par la plus petite ouverture.
  text: Paa pɔʋ ɛwɛ cikpeluu ɛzɩma yɔ, kpaŋdɩkpama sʋʋ.
  status: draft
q3.prompt:
  fr: Vos plants de tomate sont prêts. À quel moment les plantez-vous ?
  text: Ño-tomaatɩ tɩŋ talɩ sɔʋ. Alɩwaatʋ ndʋ tɩ-taa pɩwɛɛ se ŋsɔ-ɩ ?
  status: draft
q3.a:
  fr: En fin d'après-midi.
  text: Ɖanaɣ yɔɔ.
  status: draft
q3.b:
  fr: En fin de matinée.
  text: Pazɩ pʋcɔ nɛ wɩsɩ siɣ.
  status: draft
q3.c:
  fr: Juste après midi.
  text: Wɩsɩ siɣʋʋ wayɩ kpaagbaa.
  status: draft
q3.explanation:
  fr: Les plants profitent de la nuit fraîche pour reprendre des forces.
  text: Ɖoo taa nikaɣ yeki nɛ tɩŋ tasɩ ɖoŋ hiɣu.
  status: draft
q4.prompt:
  fr: Vous triez les plants de votre pépinière. Lesquels gardez-vous ?
  text: Ŋlɩzɩɣ ñe-pépinière taa tɩŋ. Tɩŋ weyi ŋɖɔkʋʋ ?
  status: draft
q4.a:
  fr: Les plants longs et fins.
  text: Tɩŋ weyi ɩɖaɣlaa nɛ ɩwɛ ñɩɩ yɔ.
  status: draft
q4.b:
  fr: Les plants courts et solides.
  text: Tɩŋ weyi ɩtaɖaɣlɩ nɛ ɩwɛ ɖoŋ yɔ.
  status: draft
q4.c:
  fr: Les plants aux feuilles enroulées.
  text: Tɩŋ weyi ɩ-hatʋ kpiyaa yɔ.
  status: draft
q4.explanation:
  fr: Un plant maigre reprend mal. Des feuilles enroulées peuvent cacher une maladie.
  text: Tɩʋ ŋgʋ kɩwɛ ñɩɩ yɔ, kɩɩpaɣlɩɣ camɩyɛ. Hatʋ ndʋ tikpiyaa yɔ, tɩpɩzɩɣ tɩmɛsɩ kʋdɔŋ.
  status: draft
q5.prompt:
  fr: Quelles graines passent 10 secondes dans l'eau très chaude ?
  text: Ɖomaɣ pee wena paɖʋʋ secondes 10 lɩm mbʋ pisoŋ siŋŋ yɔ pɩ-taa ?
  status: draft
q5.a:
  fr: Les graines de tomate.
  text: Tomaatɩ ɖomaɣ pee.
  status: draft
q5.b:
  fr: Les graines de gombo.
  text: Gombo ɖomaɣ pee.
  status: draft
q5.c:
  fr: Les graines d'adémè.
  text: Adémè ɖomaɣ pee.
  status: draft
q5.explanation:
  fr: La chaleur réveille les graines d'adémè. Elle peut tuer les autres graines.
  text: Soŋaɣ feziɣ adémè ɖomaɣ pee. Kapɩzɩɣ kakʋ ɖomaɣ pee lɛɛna.
  status: draft
q6.prompt:
  fr: Quand le plant d'oignon peut-il quitter la pépinière ?
  text: Alɩwaatʋ ndʋ tɩ-taa papɩzɩɣ palɩzɩ oignon pépinière taa ?
  status: draft
q6.a:
  fr: Quand il sort de terre.
  text: Alɩwaatʋ ndʋ kɩlɩɣ tɛtʋ taa yɔ.
  status: draft
q6.b:
  fr: Quand il est gros comme un crayon.
  text: Alɩwaatʋ ndʋ kɩpaɣlɩ ɛzɩ kiriñɔŋ yɔ.
  status: draft
q6.c:
  fr: Quand ses feuilles jaunissent.
  text: Alɩwaatʋ ndʋ kɩ-hatʋ pɩsɩɣ sʋtʋ sɛmɩŋ yɔ.
  status: draft
q6.explanation:
  fr: Gros comme un crayon, le plant est assez fort pour bien reprendre.
  text: Yee tɩʋ ɛpaɣlɩ ɛzɩ kiriñɔŋ yɔ, kɩwɛnɩ ɖoŋ se kɩpaɣlɩ camɩyɛ sɔʋ wayɩ.
  status: draft
q7.prompt:
  fr: Il vous reste des graines d'adémè. Un enfant veut les goûter. Que faites-vous ?
  text: Adémè ɖomaɣ pee kazɩ-ŋ. Pɩɣa sɔɔlaa se kɔtɔɔ-yɛ. Ɛbɛ ŋlakɩ ?
  status: draft
q7.a:
  fr: Je les lave d'abord.
  text: Mancalɩɣnɩ-yɛ ñalʋʋ.
  status: draft
q7.b:
  fr: Je lui en donne seulement un peu.
  text: Mahaɣ-kɛ pazɩ ɖeke.
  status: draft
q7.c:
  fr: Je refuse et je les range.
  text: Menkiziɣ nɛ mɛmɛsɩ-yɛ.
  status: draft
q7.explanation:
  fr: Les graines d'adémè sont un poison.
  text: Adémè ɖomaɣ pee kɛ sɔtʋ.
  status: draft
alt.damping-off:
  fr: De jeunes plants trop serrés sont vus de près sur une terre détrempée, plusieurs couchés, la tige brune et pincée au ras du sol.
  text: Tɩŋ cikpeŋ wɛ ɖama cɔlɔ kpam tɛtʋ ndʋ tisu lɩm yɔ tɩ-yɔɔ. Ɩ-taa sakɩyɛ tɔlaa, nɛ i-tige waa wɛɛkɩ tɛtʋ cɔlɔ.
  status: draft
alt.sowing-lines:
  fr: Une planche surélevée de 1 m, vue en coupe et de dessus, montre des lignes à 20 cm et des graines à 1 cm de profondeur.
  text: Planche ŋgʋ kɩkʋyaa yɔ, kɩ-walanzɩ kɛ 1 m. Canzɩ hɛkʋ taa wɛ 20 cm, nɛ ɖomaɣ pee wɛ cukaŋ 1 cm.
  status: draft
alt.sealed-net:
  fr: Deux pépinières sont sous un filet, l'une aux bords enterrés avec une coche, l'autre au bord soulevé où entrent des mouches blanches, avec une croix.
  text: Pépinière waa naalɛ wɛ filet tɛɛ. Pepim lɛɛkʋ filet nɔsɩ, nɛ kɩwɛnɩ coche. Lɛɛkʋ filet nɔɔ kʋyaa nɛ mouches blanches sʋʋ, nɛ kɩwɛnɩ croix.
  status: draft
alt.ready-seedlings:
  fr: Trois plants prêts sont alignés, un plant de tomate trapu avec sa motte, un piment à six feuilles et un oignon de 15 cm près d'un crayon.
  text: "Tɩŋ naadozo talɩ sɔʋ : tomaatɩ ɖoŋ ñɩŋgʋ nɛ kɩ-tɛtʋ, piment nɛ hatʋ loɖo, nɛ oignon 15 cm ñɩŋgʋ kiriñɔŋ cɔlɔ."
  status: draft
alt.seed-dip:
  fr: À gauche des graines de gombo trempent dans un bol marqué 24 h, à droite un bâton plonge un tissu noué dans une marmite fumante hors du feu, marquée 10 s.
  text: Nɩmɩyɛ yɔɔ, gombo ɖomaɣ pee wɛ lɩm taa, nɛ pama se 24 h. Nɩwaŋ yɔɔ, ɖaʋ ɖʋʋ pɩsaʋ lɩm mbʋ pisoŋ nɛ palɩzɩ-pʋ miŋ yɔɔ yɔ pɩ-taa, nɛ pama se 10 s.
  status: draft
alt.thick-and-thin:
  fr: Des plants serrés, longs et maigres, portent une croix, à côté de plants trapus bien espacés en lignes qui portent une coche.
  text: Tɩŋ weyi ɩwɛ ɖama cɔlɔ kpam, ɩɖaɣlaa nɛ ɩwɛ ñɩɩ yɔ, ɩwɛnɩ croix. Tɩŋ weyi ɩwɛ ɖoŋ nɛ ɩpɔsɩ ɖama canzɩ yɔɔ yɔ, ɩwɛnɩ coche.
  status: draft
alt.spacing:
  fr: "Quatre planches vues de dessus montrent les écarts entre lignes et entre pieds : 60 et 50 cm pour la tomate, 100 et 50 pour le piment, 80 et 50 pour le gombo, 20 et 10 pour l'oignon."
  text: "Planche waa naanza wɩlɩɣ mbʋ peyeki canzɩ hɛkʋ taa nɛ tɩŋ hɛkʋ taa yɔ : tomaatɩ 60 nɛ 50 cm, piment 100 nɛ 50, gombo 80 nɛ 50, oignon 20 nɛ 10."
  status: draft
alt.paid-twice:
  fr: Deux sachets de graines de tomate, marqués chacun 3 000 F, sont séparés par une pépinière de plants morts marquée d'une croix.
  text: Tomaatɩ ɖomaɣ sachet waa naalɛ, paa ŋgʋ lɛ 3 000 F. Pɛ-hɛkʋ taa wɛ pépinière ŋgʋ kɩ-tɩŋ sɩba yɔ, nɛ kɩwɛnɩ croix.
  status: draft
