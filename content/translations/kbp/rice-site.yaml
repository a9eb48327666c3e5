title:
  fr: Choisir sa parcelle et sa date
  text: Hayɩm nɛ alɩwaatʋ lɩzʋʋ
  status: draft
