title:
  fr: Paille, fumier et compost
  text: Ñɩtʋ kɩwɩlɩtʋ, kpɩna huɖe nɛ compost
  status: draft
