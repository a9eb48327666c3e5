title:
  fr: Tailler le cacaoyer
  text: Kookoo tɩʋ pilinzi cɛbʋ
  status: draft
