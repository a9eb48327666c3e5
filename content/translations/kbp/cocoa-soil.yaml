title:
  fr: Nourrir le sol
  text: Tɛtʋ tɔɔnaɣ haʋ
  status: draft
