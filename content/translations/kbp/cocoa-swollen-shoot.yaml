title:
  fr: Swollen shoot, gui et vieux champs
  text: Swollen shoot, gui nɛ hayɩm kɩbɩm
  status: draft
