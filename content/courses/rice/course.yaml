topic: rice
title: Le riz
summary: Du choix de la parcelle à la vente, en bas-fond, en irrigué ou sur le plateau.
picture: rice-harvest/ripe-panicle
modules:
  - id: rice-prepare
    title: Préparer la campagne
    lessons: [rice-site, rice-variety, rice-seed, rice-land]
  - id: rice-establish
    title: Installer la culture
    lessons: [rice-nursery, rice-planting, rice-water, rice-organic]
  - id: rice-protect
    title: Nourrir et protéger le riz
    lessons: [rice-fertiliser, rice-weeds, rice-pests, rice-diseases]
  - id: rice-earn
    title: Se protéger, récolter et vendre
    lessons: [rice-pesticides, rice-harvest, rice-drying, rice-selling]
# Days count from sowing (the nursery's, for transplanted rice). Write them for a 120-day crop: the
# app fits them to a cycle's expected harvest. Fields differ, so each line asks what the plant shows.
calendar:
  - id: compost
    fromDay: -100
    toDay: -61
    lesson: rice-organic
    text: "Allez voir si vous avez assez de paille et de fumier pour faire du compost."
  - id: site
    fromDay: -60
    toDay: -46
    lesson: rice-site
    text: "Allez voir votre parcelle : mesurez-la et repérez le chemin de l'eau."
  - id: variety
    fromDay: -45
    toDay: -36
    lesson: rice-variety
    text: "Allez voir quelle semence certifiée convient à votre champ."
  - id: seed-test
    fromDay: -35
    toDay: -29
    lesson: rice-seed
    text: "Allez voir si votre semence est vivante : testez 100 grains."
  - id: land
    fromDay: -28
    toDay: -4
    lesson: rice-land
    text: "Allez voir votre champ : il se laboure 3 à 4 semaines avant de planter."
  - id: seed-sorting
    fromDay: -3
    toDay: -1
    lesson: rice-seed
    text: "Allez voir si le sol est bien humide, et triez la semence juste avant de semer."
  - id: sowing
    fromDay: 0
    toDay: 4
    lesson: rice-fertiliser
    text: "Allez voir votre semis : le NPK se donne au semis direct, ou au repiquage."
  - id: emergence
    fromDay: 5
    toDay: 13
    lesson: rice-planting
    text: "Allez voir si le riz lève partout, au champ ou en pépinière."
  - id: young-plants
    fromDay: 14
    toDay: 21
    lesson: rice-planting
    text: "Allez voir vos plants : repiquez ceux de la pépinière, ou désherbez le semis direct."
  - id: first-weeding
    fromDay: 22
    toDay: 32
    lesson: rice-weeds
    text: "Allez voir si des herbes poussent : désherbez toujours avant de donner l'urée."
  - id: tillering
    fromDay: 33
    toDay: 41
    lesson: rice-fertiliser
    text: "Allez voir les tiges : l'urée se donne quand elles se multiplient, puis quand l'épi naît."
  - id: second-weeding
    fromDay: 42
    toDay: 50
    lesson: rice-weeds
    text: "Allez voir si les herbes sont revenues entre les lignes."
  - id: panicle
    fromDay: 51
    toDay: 59
    lesson: rice-fertiliser
    text: "Allez fendre une tige : si l'épi naît tout juste, pensez à la deuxième urée."
  - id: leaves
    fromDay: 60
    toDay: 67
    lesson: rice-diseases
    text: "Allez voir si les feuilles portent des taches ou des traits jaunes."
  - id: booting
    fromDay: 68
    toDay: 74
    lesson: rice-water
    text: "Allez voir si votre riz a soif : ses épis ont besoin d'eau."
  - id: heading
    fromDay: 75
    toDay: 84
    lesson: rice-pests
    text: "Allez voir si les épis sortent, et guettez les oiseaux dès les premiers grains."
  - id: flowering
    fromDay: 85
    toDay: 93
    lesson: rice-water
    text: "Allez voir les épis : tant qu'ils fleurissent ou se remplissent, il leur faut de l'eau."
  - id: ripening
    fromDay: 94
    toDay: 104
    lesson: rice-harvest
    text: "Allez voir les grains : chassez les oiseaux, et récoltez si 8 sur 10 sont jaunes."
  - id: draining
    fromDay: 105
    toDay: 112
    lesson: rice-water
    text: "Allez voir s'il reste de l'eau au champ : videz-la 10 jours avant la récolte."
  - id: harvest
    fromDay: 113
    toDay: 122
    lesson: rice-harvest
    text: "Allez voir le riz encore sur pied : coupez quand 8 grains sur 10 sont jaunes."
  - id: drying
    fromDay: 123
    toDay: 135
    lesson: rice-drying
    text: "Allez voir si le paddy récolté est bien sec avant de le mettre en sac."
  - id: accounts
    fromDay: 136
    toDay: 150
    lesson: rice-selling
    text: "Allez voir vos sacs au magasin, puis faites les comptes de la campagne."
