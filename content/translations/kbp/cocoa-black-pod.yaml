title:
  fr: La pourriture brune
  text: Kʋdɔŋ ŋgʋ payaɣ se pourriture brune yɔ
  status: draft
