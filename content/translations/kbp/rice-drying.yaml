title:
  fr: Sécher et stocker le paddy
  text: Paddy wɩlʋʋ nɛ kɩ-sɩʋ
  status: draft
