title:
  fr: Les mirides et les foreurs
  text: Miride waa nɛ foreur waa
  status: draft
