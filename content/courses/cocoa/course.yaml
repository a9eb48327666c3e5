topic: cocoa
title: Le cacao
summary: Plantez, soignez vos cacaoyers et vendez un cacao de qualité.
picture: cocoa-harvest/ripe-tree
modules:
  - id: cocoa-create
    title: Créer sa cacaoyère
    lessons: [cocoa-site, cocoa-seed, cocoa-nursery, cocoa-planting]
  - id: cocoa-tend
    title: Entretenir sa cacaoyère
    lessons: [cocoa-shade, cocoa-weeding, cocoa-pruning, cocoa-soil]
  - id: cocoa-protect
    title: Protéger ses arbres et sa famille
    lessons: [cocoa-black-pod, cocoa-mirids, cocoa-swollen-shoot, cocoa-safety]
  - id: cocoa-earn
    title: Récolter et bien vendre
    lessons: [cocoa-harvest, cocoa-fermenting, cocoa-drying, cocoa-selling]
calendar:
  - { id: january, month: 1, lesson: cocoa-drying, text: "Allez voir si vos fèves craquent dans la main avant de les mettre en sac." }
  - { id: february, month: 2, lesson: cocoa-black-pod, text: "Allez voir s'il reste de vieilles cabosses noires à enlever avant les pluies." }
  - { id: march, month: 3, lesson: cocoa-pruning, text: "Allez voir quels arbres tailler au retour des pluies." }
  - { id: april, month: 4, lesson: cocoa-shade, text: "Allez voir où il manque des bananiers et des arbres d'ombrage." }
  - { id: may, month: 5, lesson: cocoa-planting, text: "Allez voir si la terre est assez mouillée pour planter vos cacaoyers." }
  - { id: june, month: 6, lesson: cocoa-black-pod, text: "Allez voir chaque semaine si des cabosses portent une tache brune." }
  - { id: july, month: 7, lesson: cocoa-weeding, text: "Allez voir si l'herbe gagne autour de vos cacaoyers." }
  - { id: august, month: 8, lesson: cocoa-mirids, text: "Allez voir tôt le matin si des mirides piquent vos cabosses." }
  - { id: september, month: 9, lesson: cocoa-harvest, text: "Allez voir si les premières cabosses de la grande récolte sont mûres." }
  - { id: october, month: 10, lesson: cocoa-fermenting, text: "Allez voir si votre tas de fèves est bien couvert et bien chaud." }
  - { id: november, month: 11, lesson: cocoa-nursery, text: "Allez voir si l'ombre, l'eau et les sachets sont prêts pour semer." }
  - { id: december, month: 12, lesson: cocoa-selling, text: "Allez voir vos sacs, et demandez le prix du moment avant de vendre." }
