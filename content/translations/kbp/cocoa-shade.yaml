title:
  fr: Régler l'ombrage
  text: Kuzotuu ñɔɔzʋʋ
  status: draft
