id: rice-seed
title: Trier et tester la semence
fields:
  - lowland
  - irrigated
  - upland
review:
  status: unreviewed
  toConfirm:
    - Testing about one month before sowing.
    - Sowing a third more seed at 60 to 80% germination, and replacing it below 60%.
    - Drying floated seed in the shade before upland sowing, and how to wet treated seed safely. No source was read for either.
references:
  - IRRI Rice Knowledge Bank, How to ensure seed quality. http://knowledgebank.irri.org/step-by-step-production/pre-planting/seed-quality
  - IRRI Rice Knowledge Bank, Measuring seed germination. http://www.knowledgebank.irri.org/training/fact-sheets/management-of-other-crop-problems-fact-sheet-category/measuring-seed-germination-fact-sheet?tmpl=component&print=1
  - Rice Knowledge Management Portal (India), Seed germination testing. http://rkmp.co.in/content/seed-germination-testing-1
  - Farm Radio International, Select healthy rice seeds for planting. https://scripts.farmradio.fm/radio-script/select-healthy-rice-seeds-planting/
pictures:
  gaps: Un cultivateur regarde des lignes de jeune riz où il manque un plant sur deux.
  sprout: Trois grains de riz agrandis, un vide ouvert, un plein sans germe et un plein avec sa racine et sa pousse.
  grid: Des mains rangent 100 grains de riz en 10 lignes de 10 sur un tissu humide, à l'ombre.
  counts: Trois tissus de grains plus ou moins germés, marqués 90 avec une coche, 70, et 40 avec une croix.
  bucket: Un seau d'eau vu en coupe, avec les grains pleins au fond et une main qui retire les grains vides en surface.
  coloured-seed: Des grains de semence teints en rose, à côté d'une marmite et d'une poule barrées chacune d'une croix.
  test-half: Un tissu où la moitié des grains portent une racine et une pousse.
  test-few: Un tissu où quelques grains seulement portent une racine et une pousse.
  test-most: Un tissu où presque tous les grains portent une racine et une pousse.
  paying-twice: Un cultivateur tend des billets pour un deuxième sac de semence, devant un premier sac vide et un champ presque nu.
cards:
  - id: problem
    kind: problem
    picture: gaps
    sentences:
      s1: Vous avez labouré et semé, mais la moitié du riz ne lève pas.
      s2: Pourtant, les grains semblaient beaux.
      s3: Après 6 mois dans un sac ordinaire, une semence peut mourir sans que cela se voie.
  - id: why
    kind: why
    picture: paying-twice
    sentences:
      s4: Ressemer, c'est payer la semence deux fois et perdre de bonnes pluies.
      s33: Par exemple, 10 kg de semence certifiée coûtaient 5 500 francs en 2023.
      s5: Un test gratuit vous dit si vos grains sont vivants.
      s6: Faites-le un mois avant le semis, pour avoir le temps de changer de semence.
      s7: Il sert en bas-fond, en irrigué et sur le plateau.
  - id: treated
    kind: step
    picture: coloured-seed
    sentences:
      s20:
        text: Une semence colorée en rose, en bleu ou en vert porte un produit toxique.
        safety: true
      s21:
        text: Ne la mangez jamais, même lavée, et ne la donnez pas aux poules.
        safety: true
      s36:
        text: Ne la trempez ni dans un récipient de cuisine, ni dans le ruisseau.
        safety: true
      s22:
        text: Touchez-la avec des gants et gardez-la sous clé, loin des enfants.
        safety: true
  - id: test
    kind: step
    picture: grid
    sentences:
      s34: "Après la récolte, le grain dort souvent 1 à 2 mois : attendez pour le tester."
      s8: Prenez des grains en haut, au milieu et au fond du sac.
      s9: Posez 100 grains sur un tissu mouillé, en 10 lignes de 10.
      s10: Repliez le tissu et gardez-le à l'ombre.
      s11: "Aspergez-le chaque jour : il doit rester humide, sans baigner dans l'eau."
  - id: count
    kind: step
    picture: counts
    sentences:
      s12: Après 7 jours, comptez les grains qui ont une racine et une pousse.
      s13: Avec plus de 80 grains germés, votre semence est bonne.
      s14: "Entre 60 et 80, semez davantage : 4 bols au lieu de 3."
      s15: En dessous de 60, changez de semence.
  - id: floating
    kind: step
    picture: bucket
    sentences:
      s16: Juste avant de semer, vannez la semence et enlevez les grains tachés.
      s17: Versez-la dans un seau d'eau propre et remuez pendant 2 minutes.
      s18: "Retirez les grains qui flottent : ils sont vides ou mal remplis."
      s19: Semez ceux du fond, sans les remettre mouillés au magasin.
      s35: Pour le plateau, laissez-les d'abord sécher à l'ombre.
  - id: mistake
    kind: mistake
    picture: sprout
    sentences:
      s23: L'erreur, c'est de croire qu'un grain qui coule va forcément germer.
      s24: Le seau montre seulement que le grain est plein.
      s25: Seul le test du tissu montre qu'il est vivant.
  - id: recap
    kind: recap
    picture: counts
    sentences:
      s26: Retenez trois choses.
      s27: Testez 100 grains pendant 7 jours dans un tissu humide.
      s28: Une bonne semence donne plus de 80 grains germés.
      s29: Avant le semis, retirez les grains qui flottent.
  - id: task
    kind: task
    picture: grid
    sentences:
      s30: Aujourd'hui, mettez 100 grains de votre semence dans un tissu humide.
      s31: Placez-le hors de portée des poules et des rats.
      s32: Dans une semaine, comptez les grains germés et décidez.
quiz:
  - id: q1
    kind: situation
    card: floating
    prompt: Des grains flottent dans votre seau. Qu'en faites-vous ?
    options:
      a: Je les sème en premier.
      b: Je les trempe plus longtemps.
      c: Je les retire.
    answer: c
    explanation: Un grain qui flotte est vide ou mal rempli.
  - id: q2
    kind: situation
    card: test
    prompt: Vous préparez le test. Où prenez-vous les grains ?
    options:
      a: Sur le dessus du sac.
      b: Parmi les plus beaux.
      c: À plusieurs endroits du sac.
    answer: c
    explanation: Le test doit ressembler à tout le sac, du haut jusqu'au fond.
  - id: q3
    kind: situation
    card: test
    prompt: Au troisième jour, votre tissu commence à sécher. Que faites-vous ?
    options:
      a: Je l'asperge d'un peu d'eau.
      b: Je le laisse sécher.
      c: Je le garde au fond d'un seau d'eau.
    answer: a
    explanation: Pour germer, le grain a besoin d'humidité, mais aussi d'air.
  - id: q4
    kind: situation
    card: count
    prompt: Vous avez testé trois semences. Quel test montre celle à semer ?
    options:
      a:
        text: Ce test.
        picture: test-half
      b:
        text: Ce test.
        picture: test-few
      c:
        text: Ce test.
        picture: test-most
    answer: c
    explanation: Quand plus de 80 grains sur 100 germent, le champ lève sans grands vides.
  - id: q5
    kind: recall
    card: count
    prompt: Quand comptez-vous les grains germés ?
    options:
      a: Dès le lendemain.
      b: Après 7 jours.
      c: Après un mois entier.
    answer: b
    explanation: En une semaine, les grains vivants ont eu le temps de germer.
  - id: q6
    kind: situation
    card: treated
    safety: true
    prompt: Il vous reste de la semence colorée en rose. Qu'en faites-vous ?
    options:
      a: Je la donne aux poules.
      b: Je la lave bien avant de la cuisiner.
      c: Je la garde enfermée sous clé.
    answer: c
    explanation: Cette semence porte un poison. Même lavée, elle ne se mange pas.
  - id: q7
    kind: situation
    card: mistake
    prompt: Tous vos grains coulent au fond du seau. Que savez-vous ?
    options:
      a: Ils vont tous germer.
      b: Ils sont pleins, mais restent à tester.
      c: Ils sont trop vieux pour le semis.
    answer: b
    explanation: Un grain plein peut être mort. Seul le test du tissu le montre.
  - id: q8
    kind: recall
    card: count
    prompt: Quels grains comptez-vous comme germés ?
    options:
      a: Ceux qui ont gonflé.
      b: Ceux qui ont racine et pousse.
      c: Ceux qui sont restés durs.
    answer: b
    explanation: Il faut une racine et une pousse pour donner un plant.
  - id: q9
    kind: situation
    card: test
    prompt: Votre semence a été récoltée la semaine dernière. Quand la testez-vous ?
    options:
      a: Dans 1 à 2 mois.
      b: Dès aujourd'hui.
      c: Le jour même du semis.
    answer: a
    explanation: Un grain tout juste récolté dort souvent. Il germe mal, même s'il est vivant.
  - id: q10
    kind: recall
    card: floating
    prompt: À quel moment triez-vous la semence dans l'eau ?
    options:
      a: Juste avant de semer.
      b: Dès la récolte.
      c: Avant de la ranger au magasin.
    answer: a
    explanation: Une semence mouillée ne se garde plus au magasin.
