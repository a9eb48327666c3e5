title:
  fr: Le maraîchage
  text: Amagbe ƒe agbledede
  status: draft
summary:
  fr: Cultivez et vendez la tomate, l'oignon, le piment, le gombo, le gboma et l'adémè.
  text: De timati, sabala, atadi, gombo, gboma kple adémè ƒe agble, eye nàdzra wo.
  status: draft
module.garden-start:
  fr: Installer le jardin
  text: Abɔa gɔmedzedze
  status: draft
module.garden-grow:
  fr: Entretenir, récolter et vendre
  text: Beléle, nuŋeŋe kple nudzadzra
  status: draft
