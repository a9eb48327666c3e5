title:
  fr: Labour, diguettes et planage
  text: Tɛtʋ haɖaʋ, diguette waa nɛ planage
  status: draft
