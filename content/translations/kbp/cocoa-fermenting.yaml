title:
  fr: Bien fermenter
  text: Fermentation labʋ camɩyɛ
  status: draft
