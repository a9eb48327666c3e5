title:
  fr: Piqueter et planter
  text: Lona yʋsʋʋ nɛ ɖaŋ, nɛ tɩŋ sɔʋ
  status: draft
