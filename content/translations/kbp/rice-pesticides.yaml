title:
  fr: Se protéger des pesticides
  text: Ña-tɩ yɔɔ kandʋʋ se pesticide sɔtʋ ɛtaakpa-ŋ
  status: draft
