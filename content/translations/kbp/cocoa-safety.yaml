title:
  fr: Se protéger et protéger les enfants
  text: Ña-tɩ yɔɔ nɛ piya yɔɔ kandʋʋ
  status: draft
