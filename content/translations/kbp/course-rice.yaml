title:
  fr: Le riz
  text: Mɔʋ
  status: draft
summary:
  fr: Du choix de la parcelle à la vente, en bas-fond, en irrigué ou sur le plateau.
  text: "Kpaɣnɩ hayɩm lɩzʋʋ nɛ piwolo pɛdʋʋ : kɛdɛɛŋa taa, hayɩm mbʋ pɩ-taa pɔkɔŋnɩ lɩm yɔ pɩ-taa, yaa plateau yɔɔ."
  status: draft
module.rice-prepare:
  fr: Préparer la campagne
  text: Haɖaʋ alɩwaatʋ ñɔɔzʋʋ
  status: draft
module.rice-establish:
  fr: Installer la culture
  text: Mɔʋ haɖaʋ paɣzʋʋ
  status: draft
module.rice-protect:
  fr: Nourrir et protéger le riz
  text: Mɔʋ tɔɔnaɣ haʋ nɛ kɩ-yɔɔ kandʋʋ
  status: draft
module.rice-earn:
  fr: Se protéger, récolter et vendre
  text: Ña-tɩ yɔɔ kandʋʋ, kʋmtʋ nɛ pɛdʋʋ
  status: draft
