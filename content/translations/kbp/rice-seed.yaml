title:
  fr: Trier et tester la semence
  text: Ɖomaɣ kɩbaŋga lɩzʋʋ nɛ ka-maɣzʋʋ
  status: draft
