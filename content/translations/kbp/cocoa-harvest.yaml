title:
  fr: Récolter et écabosser
  text: Kʋmtʋ nɛ cabosse waa yɔkʋʋ
  status: draft
