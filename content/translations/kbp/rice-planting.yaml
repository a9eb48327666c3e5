title:
  fr: Repiquer ou semer en ligne
  text: Sɔʋ yaa ɖuu canzɩ yɔɔ
  status: draft
