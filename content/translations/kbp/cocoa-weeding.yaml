title:
  fr: Désherber et soigner les jeunes plants
  text: Ñɩtʋ layʋʋ nɛ tɩŋ cikpeŋ yɔɔ cɔnʋʋ
  status: draft
