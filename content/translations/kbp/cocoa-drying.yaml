title:
  fr: Sécher et stocker
  text: Kookoo wɩlʋʋ nɛ kɩ-sɩʋ
  status: draft
