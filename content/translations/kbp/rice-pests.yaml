title:
  fr: Insectes, oiseaux et rats
  text: Kpaŋdɩkpama, sumasɩ nɛ kayɩsɩ
  status: draft
