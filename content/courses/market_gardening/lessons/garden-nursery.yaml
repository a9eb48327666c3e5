id: garden-nursery
title: Réussir la pépinière et les semis
review:
  status: unreviewed
  toConfirm:
    - Heating moist nursery soil under clear plastic for 4 to 6 weeks.
    - Transplanting tomato at 25 to 30 days, as ICAT says; other sheets give 18 to 25.
    - The 10-second hot water dip for adémè seed, which rests on a gardening site.
    - The example price of 3,000 francs for a packet of seed, which has no source.
    - Planting distances. Only tomato's, 60 by 50 cm, comes from ICAT; gboma cut many times may need 30 to 50 cm.
references:
  - "Togo Ministry of Agriculture / ICAT, Techniques culturales de la tomate. https://agriculture.gouv.tg/techniques-culturales-de-la-tomate-2"
  - "Togo Ministry of Agriculture course, Culture de la tomate (unofficial copy). https://4711.kinbnakehk.tech/contenupartie/affichage1/id/11"
  - "Fiche Oignon (a copy). https://fr.scribd.com/document/715829230/Fiche-Oignon"
  - "CNRA, Bien cultiver le piment en Côte d'Ivoire. https://studylibfr.com/doc/3849340/bien-cultiver-le-piment-en-c%C3%B4te-d-ivoire"
  - "Okra dissertation citing De Lannoy 2001, sowing and fertiliser. http://memoireonline.com/08/21/12103/m_Reponse-de-la-culture-du-gombo-abelmoschus-esculentus-l--lapport-des-biomasses-fraiches-de7.html"
  - "TalkAg, Bien cultiver le piment au Togo (farmer platform). https://www.talkag.com/post/?src=38276"
  - "Tomato pest and disease management leaflet (East Africa). https://www.scribd.com/document/189810572/tomato-6-02-08"
  - "The effect of scarification on Corchorus olitorius (gardening site). https://98905.com/plants-flowers-herbs/growing-vegetables/107541.html"
  - "Larnyo and Atitsogbui 2020, temperature treatments and jute mallow germination (Ghana). https://scribd.com/document/490231109/Effect-of-Temperature-Treatments-on-Seed-Germination-and-Seedling-Growth-of-Jute-Mallow-Corchorus-olitorius"
  - "Les chroniques du végétal, La corette potagère. https://leschroniquesduvegetal.wordpress.com/2023/07/14/la-corette-potagere-legume-feuille-et-textile-a-la-fois/"
pictures:
  damping-off: De jeunes plants trop serrés sont vus de près sur une terre détrempée, plusieurs couchés, la tige brune et pincée au ras du sol.
  sowing-lines: Une planche surélevée de 1 m, vue en coupe et de dessus, montre des lignes à 20 cm et des graines à 1 cm de profondeur.
  sealed-net: Deux pépinières sont sous un filet, l'une aux bords enterrés avec une coche, l'autre au bord soulevé où entrent des mouches blanches, avec une croix.
  ready-seedlings: Trois plants prêts sont alignés, un plant de tomate trapu avec sa motte, un piment à six feuilles et un oignon de 15 cm près d'un crayon.
  seed-dip: À gauche des graines de gombo trempent dans un bol marqué 24 h, à droite un bâton plonge un tissu noué dans une marmite fumante hors du feu, marquée 10 s.
  thick-and-thin: Des plants serrés, longs et maigres, portent une croix, à côté de plants trapus bien espacés en lignes qui portent une coche.
  spacing: "Quatre planches vues de dessus montrent les écarts entre lignes et entre pieds : 60 et 50 cm pour la tomate, 100 et 50 pour le piment, 80 et 50 pour le gombo, 20 et 10 pour l'oignon."
  paid-twice: Deux sachets de graines de tomate, marqués chacun 3 000 F, sont séparés par une pépinière de plants morts marquée d'une croix.
cards:
  - id: falling
    kind: problem
    picture: damping-off
    sentences:
      s1: La pépinière, c'est la planche où naissent vos plants.
      s2: Parfois, les jeunes tiges pourrissent au pied et tombent.
      s3: Cette maladie s'appelle la fonte des semis.
  - id: cost
    kind: why
    picture: paid-twice
    sentences:
      s4: Un sachet de semence coûte par exemple 3 000 francs.
      s5: Si la pépinière meurt, vous payez deux fois.
  - id: sow
    kind: step
    picture: sowing-lines
    sentences:
      s7: Loin des vieilles tomates, faites une planche haute, avec du compost mûr.
      s8: Donnez-lui un mètre de large, un grand pas.
      s9: Mouillez-la, puis laissez-la au soleil sous un plastique transparent, 4 à 6 semaines.
      s10: Retirez le plastique, et tracez des lignes tous les 20 cm, une main ouverte.
      s11: Semez une graine de tomate tous les deux doigts, à un ongle de profondeur.
  - id: protect
    kind: step
    picture: sealed-net
    sentences:
      s12: Couvrez la pépinière avec un filet contre les insectes.
      s13: Enterrez tous les bords du filet.
      s14: Arrosez doucement, le matin.
      s15: Dès la troisième semaine, arrosez moins, pour rendre les plants solides.
  - id: transplant
    kind: step
    picture: ready-seedlings
    sentences:
      s16: La tomate quitte la pépinière après 25 à 30 jours.
      s17: Le piment est prêt avec 6 à 8 feuilles.
      s18: L'oignon est prêt quand il est gros comme un crayon.
      s19: Plantez en fin d'après-midi, avec la terre autour des racines.
      s20: Arrosez tout de suite.
  - id: direct
    kind: step
    picture: seed-dip
    sentences:
      s21: Le gombo et l'adémè se sèment sans pépinière.
      s22: Trempez les graines de gombo un jour dans l'eau froide.
      s36: Semez trois graines par trou, à deux doigts de profondeur, puis gardez le meilleur plant.
      s23: Pour réveiller les graines d'adémè, essayez avec une pincée, nouée dans un tissu.
      s24: { text: "Avec un bâton, plongez ce tissu 10 secondes dans l'eau qui vient de bouillir.", safety: true }
      s37: Laissez sécher une nuit, puis semez.
      s38: Ne chauffez jamais les autres graines.
      s25: { text: "Ne mangez jamais les graines d'adémè, c'est un poison.", safety: true }
  - id: spacing
    kind: step
    picture: spacing
    sentences:
      s39: Entre deux pieds de tomate, de piment ou de gombo, laissez 50 cm, un demi-pas.
      s40: Entre les lignes de tomate, laissez 60 cm, la longueur d'un bras.
      s41: Écartez les lignes de gombo d'un pas normal, celles de piment d'un grand pas.
      s42: Plantez le gboma tous les 20 cm, une main ouverte.
      s43: Pour l'oignon, comptez une main ouverte entre les lignes, et la moitié entre les plants.
  - id: too-thick
    kind: mistake
    picture: thick-and-thin
    sentences:
      s26: L'erreur courante, c'est de semer serré et de trop arroser.
      s27: Les plants deviennent longs, maigres et malades.
      s28: Gardez les plants courts et solides, aux feuilles bien plates.
  - id: recap
    kind: recap
    picture: ready-seedlings
    sentences:
      s29: Retenez trois choses.
      s30: Semez en lignes, sans serrer.
      s31: Fermez bien le filet.
      s32: Plantez des plants solides, en fin d'après-midi.
  - id: task
    kind: task
    picture: sowing-lines
    sentences:
      s33: Cette semaine, semez en lignes un carré d'un grand pas de côté.
      s34: Couvrez-le avec un filet.
      s35: Après une semaine, comptez les plants sortis.
quiz:
  - id: q1
    kind: situation
    card: sow
    prompt: Vous préparez une pépinière de tomate. Où la placez-vous ?
    options:
      a: Entre les vieux pieds de tomate.
      b: Sur une planche haute, loin des vieilles tomates.
      c: Dans un creux toujours mouillé.
    answer: b
    explanation: Les vieilles tomates passent leurs maladies aux jeunes plants.
  - id: q2
    kind: situation
    card: protect
    prompt: Le vent a soulevé un bord de votre filet. Que faites-vous ?
    options:
      a: Je le laisse ouvert pour l'air.
      b: J'enlève tout le filet.
      c: J'enterre ce bord.
    answer: c
    explanation: Les insectes entrent par la plus petite ouverture.
  - id: q3
    kind: situation
    card: transplant
    prompt: Vos plants de tomate sont prêts. À quel moment les plantez-vous ?
    options:
      a: En fin d'après-midi.
      b: En fin de matinée.
      c: Juste après midi.
    answer: a
    explanation: Les plants profitent de la nuit fraîche pour reprendre des forces.
  - id: q4
    kind: situation
    card: too-thick
    prompt: Vous triez les plants de votre pépinière. Lesquels gardez-vous ?
    options:
      a: Les plants longs et fins.
      b: Les plants courts et solides.
      c: Les plants aux feuilles enroulées.
    answer: b
    explanation: Un plant maigre reprend mal. Des feuilles enroulées peuvent cacher une maladie.
  - id: q5
    kind: recall
    card: direct
    prompt: Quelles graines passent 10 secondes dans l'eau très chaude ?
    options:
      a: Les graines de tomate.
      b: Les graines de gombo.
      c: Les graines d'adémè.
    answer: c
    explanation: La chaleur réveille les graines d'adémè. Elle peut tuer les autres graines.
  - id: q6
    kind: recall
    card: transplant
    prompt: Quand le plant d'oignon peut-il quitter la pépinière ?
    options:
      a: Quand il sort de terre.
      b: Quand il est gros comme un crayon.
      c: Quand ses feuilles jaunissent.
    answer: b
    explanation: Gros comme un crayon, le plant est assez fort pour bien reprendre.
  - id: q7
    kind: situation
    card: direct
    safety: true
    prompt: Il vous reste des graines d'adémè. Un enfant veut les goûter. Que faites-vous ?
    options:
      a: Je les lave d'abord.
      b: Je lui en donne seulement un peu.
      c: Je refuse et je les range.
    answer: c
    explanation: Les graines d'adémè sont un poison.
