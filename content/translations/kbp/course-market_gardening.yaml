title:
  fr: Le maraîchage
  text: Ɖozi hatʋ haɖaʋ
  status: draft
summary:
  fr: Cultivez et vendez la tomate, l'oignon, le piment, le gombo, le gboma et l'adémè.
  text: Hayɩ nɛ ŋpɛɖɩ tomaatɩ, oignon, piment, gombo, gboma nɛ adémè.
  status: draft
module.garden-start:
  fr: Installer le jardin
  text: Kaɖaɣ ñɔɔzʋʋ
  status: draft
module.garden-grow:
  fr: Entretenir, récolter et vendre
  text: Kaɖaɣ yɔɔ cɔnʋʋ, kʋmtʋ nɛ pɛdʋʋ
  status: draft
