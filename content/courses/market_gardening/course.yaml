topic: market_gardening
title: Le maraîchage
summary: Cultivez et vendez la tomate, l'oignon, le piment, le gombo, le gboma et l'adémè.
picture: garden-site/good-site
modules:
  - id: garden-start
    title: Installer le jardin
    lessons: [garden-site, garden-nursery, garden-compost]
  - id: garden-grow
    title: Entretenir, récolter et vendre
    lessons: [garden-watering, garden-pests, garden-harvest]
