title:
  fr: L'engrais NPK et l'urée
  text: Anaasayɩ huɖe NPK nɛ urée
  status: draft
