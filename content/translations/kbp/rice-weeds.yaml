title:
  fr: Désherber à temps
  text: Ñɩtʋ layʋʋ pɩ-alɩwaatʋ taa
  status: draft
