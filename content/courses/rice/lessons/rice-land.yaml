id: rice-land
title: Labour, diguettes et planage
fields:
  - lowland
  - irrigated
  - upland
review:
  status: unreviewed
  toConfirm:
    - Bund sizes and ploughing times, which come from Asian guides.
references:
  - Magamana et al. 2021, Aménagement des bas-fonds dans la région des Savanes au Togo. https://publications-chercheurs.inrab.bj/publications/details_publication/1442
  - AfricaRice Rice Hub, Smart-Valleys. http://www.ricehub.org/RT/land-development/smart-valleys/
  - Ebrary, Bund preparation and its maintenance. https://ebrary.net/121382/environment/bund_preparation_maintenance
  - IRRI Rice Knowledge Bank, How to construct bunds. http://knowledgebank.irri.org/step-by-step-production/pre-planting/land-preparation/how-to-construct-bunds
  - PhilRice PalayCheck, Land preparation. https://www.pinoyrice.com/palaycheck/land-preparation/
pictures:
  runoff: Une rizière en pente sans diguettes, où l'eau de pluie file vers le bas en emportant la terre.
  basins: Une vallée vue d'en haut, découpée en casiers par des diguettes en travers de la pente, avec un fossé au milieu.
  bund: Une diguette tassée vue en coupe près d'une jambe, cotée 20 à 30 cm de haut et 50 cm de large, avec une encoche où sort l'eau.
  ploughing: Un cultivateur enfouit des herbes à la daba, le sol vu en coupe et coté 10 à 15 cm près d'une main.
  plank: Deux personnes en bottes tirent une planche dans un casier boueux, d'une bosse vers un creux.
  contour: Un coteau aux lignes tracées en travers de la pente, avec une coche, et un coteau raviné aux lignes descendantes, avec une croix.
  basin-humps: Un casier en coupe, avec des bosses de terre qui sortent de l'eau.
  basin-tilted: Un casier en coupe, au fond penché, sec d'un côté et plein d'eau de l'autre.
  basin-flat: Un casier en coupe, au fond plat, couvert partout de la même eau mince.
  broken-bund: Sous l'orage, une diguette de terre molle et d'herbes cède, avec une croix, à côté d'un cultivateur qui piétine une diguette solide, avec une coche.
cards:
  - id: problem
    kind: problem
    picture: runoff
    sentences:
      s1: La pluie tombe, traverse votre bas-fond et s'en va.
      s2: Elle emporte la bonne terre et l'engrais.
      s3: Quelques jours après, votre riz a déjà soif.
  - id: why
    kind: why
    picture: basins
    sentences:
      s4: Une diguette est un petit mur de terre qui retient l'eau.
      s5: Les diguettes découpent le champ en bassins, appelés casiers.
      s6: Dans les Savanes, des bas-fonds ainsi aménagés ont donné environ deux fois plus de sacs.
      s7: Avant de creuser, entendez-vous avec le propriétaire et les voisins.
  - id: bunds
    kind: step
    picture: bund
    sentences:
      s8: En bas-fond et en irrigué, tracez les diguettes en travers de la pente.
      s35: Plus la pente est forte, plus vos casiers doivent être petits.
      s9: Montez les diguettes à mi-mollet, soit 20 à 30 cm, en tassant bien la terre.
      s10: Donnez-leur au plus 50 cm de large, soit un demi-pas.
      s11: Pour l'eau en trop, laissez une encoche, une petite ouverture dans la diguette.
      s36: Placez-la à 5 cm du sol, soit trois doigts.
      s37: Remontez-la quand le riz grandit.
      s12: Si les crues sont fortes, tracez un fossé avec votre conseiller.
  - id: plough
    kind: step
    picture: ploughing
    sentences:
      s13: Labourez 3 à 4 semaines avant de planter, pour laisser pourrir les herbes enfouies.
      s14: Descendez à 10 ou 15 cm, presque la longueur de la main.
      s15: En bas-fond et en irrigué, mouillez ensuite le casier et écrasez les mottes en boue.
      s16: Faites-le deux fois, à une semaine d'écart.
  - id: level
    kind: step
    picture: plank
    sentences:
      s17: Planer, c'est rendre le casier bien plat.
      s18: Faites entrer 2 à 5 cm d'eau, au plus trois doigts.
      s19: Avec une planche, tirez la boue des bosses vers les creux.
      s34: Laissez de la bonne terre sur les bosses, sans racler jusqu'au sol dur.
      s20: C'est fini quand la même eau mince couvre tout le sol.
  - id: upland
    kind: step
    picture: contour
    sentences:
      s21: Sur le plateau, ne faites pas de boue.
      s22: Labourez en travers de la pente, pour freiner l'eau.
      s23: Cassez ensuite les mottes avant de semer.
  - id: mistake
    kind: mistake
    picture: broken-bund
    sentences:
      s24: L'erreur, c'est de monter les diguettes avec des herbes et de la terre molle.
      s25: Sans tassement ni encoche, le premier orage les emporte.
      s26: Piétinez chaque couche de terre.
  - id: recap
    kind: recap
    picture: basins
    sentences:
      s27: Retenez trois choses.
      s28: Tassez vos diguettes et laissez une sortie pour l'eau.
      s29: Labourez 3 à 4 semaines avant de planter.
      s30: Rendez chaque casier bien plat.
  - id: task
    kind: task
    picture: plank
    sentences:
      s31: Cette semaine, faites entrer un peu d'eau dans un casier.
      s32: Marquez les bosses avec des bâtons, puis aplanissez-les.
      s33: Sur le plateau, alignez des piquets en travers de la pente.
quiz:
  - id: q1
    kind: situation
    card: plough
    prompt: Vous voulez planter dans un mois. Quand labourez-vous ?
    options:
      a: Cette semaine.
      b: La veille de planter.
      c: Le matin où je plante.
    answer: a
    explanation: Les herbes enfouies ont besoin de 3 à 4 semaines pour pourrir.
  - id: q2
    kind: situation
    card: level
    prompt: Vous avez mis l'eau dans trois casiers. Lequel est prêt à planter ?
    options:
      a:
        text: Ce casier.
        picture: basin-humps
      b:
        text: Ce casier.
        picture: basin-tilted
      c:
        text: Ce casier.
        picture: basin-flat
    answer: c
    explanation: Dans un casier bien plané, l'eau a partout la même hauteur.
  - id: q3
    kind: situation
    card: bunds
    prompt: Votre bas-fond descend doucement. Comment tracez-vous les diguettes ?
    options:
      a: Dans le sens de la pente.
      b: En travers de la pente.
      c: Seulement aux limites du champ.
    answer: b
    explanation: En travers de la pente, la diguette arrête l'eau qui descend.
  - id: q4
    kind: situation
    card: bunds
    prompt: À chaque orage, l'eau déborde et casse votre diguette. Que faites-vous ?
    options:
      a: Je bouche toutes les sorties.
      b: Je pose des herbes dessus.
      c: J'ouvre une encoche pour l'eau en trop.
    answer: c
    explanation: L'encoche laisse partir l'eau en trop sans casser la diguette.
  - id: q5
    kind: situation
    card: upland
    prompt: Vous venez de labourer votre champ de plateau. Que faites-vous ensuite ?
    options:
      a: Je casse les mottes.
      b: Je mets la terre en boue.
      c: Je creuse des rigoles vers le bas.
    answer: a
    explanation: Sur le plateau, la boue durcirait en séchant. Le riz lève mieux en terre fine.
  - id: q6
    kind: situation
    card: level
    prompt: Une bosse de terre sort de l'eau dans votre casier. Que faites-vous ?
    options:
      a: J'ajoute beaucoup d'eau.
      b: Je plante dessus.
      c: Je tire sa boue vers les creux.
    answer: c
    explanation: Une fois le sol plat, chaque plant reçoit la même eau.
  - id: q7
    kind: recall
    card: bunds
    prompt: Jusqu'où monte une bonne diguette de casier ?
    options:
      a: Jusqu'à la hanche.
      b: Jusqu'au milieu du mollet.
      c: Juste en dessous de la cheville.
    answer: b
    explanation: Une diguette de 20 à 30 cm suffit pour garder l'eau du casier.
  - id: q8
    kind: situation
    card: mistake
    prompt: Vous montez une nouvelle diguette. Qu'utilisez-vous ?
    options:
      a: De la terre tassée couche par couche.
      b: Des herbes couvertes de boue.
      c: De la terre laissée molle.
    answer: a
    explanation: Seule une terre bien tassée résiste à l'orage.
  - id: q9
    kind: recall
    card: why
    prompt: À quoi servent surtout les diguettes ?
    options:
      a: À retenir l'eau.
      b: À marquer les limites.
      c: À entasser les herbes.
    answer: a
    explanation: En gardant l'eau, elles peuvent doubler le nombre de sacs.
  - id: q10
    kind: situation
    card: why
    prompt: On vous prête un bas-fond, et vous voulez des diguettes. Par quoi commencez-vous ?
    options:
      a: Je creuse tout de suite.
      b: Je parle au propriétaire et aux voisins.
      c: Je détourne vers moi toute l'eau du ruisseau.
    answer: b
    explanation: La terre et l'eau se partagent. Un accord protège votre travail.
