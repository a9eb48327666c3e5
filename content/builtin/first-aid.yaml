id: first-aid
title: Premiers secours
review:
  status: unreviewed
  toConfirm:
    - The whole sequence, with a Togolese health worker. It does not teach resuscitation.
    - That 118 answers and sends help in rural districts.
references:
  - "Hesperian, A Community Guide to Environmental Health, treatment for pesticide poisoning. https://iiab.me/modules/en-hesperian_health/en_cgeh_2012_full/page272.html"
  - "Pesticides: poisoning (farm information leaflet). http://www.fastonline.org/CD3WD_40/LSTOCK/001/SA_InfoPaks/docs/pest/pest.htm"
  - "US EPA, First aid in case of pesticide exposure (2017 archive; its advice on ipecac is outdated). https://19january2017snapshot.epa.gov/pesticide-incidents/first-aid-case-pesticide-exposure_.html"
  - "République Togolaise (2024), free emergency numbers. https://republiquetogolaise.com/securite/1212-10083-le-ministere-de-la-protection-civile-active-le-dispositif-national-de-prevention-et-d-alerte-incendie"
pictures:
  move-away: Une femme en gants et en bottes soutient un homme et l'éloigne d'un pulvérisateur renversé et de son nuage.
  wash-skin: Un homme torse nu se savonne le bras sous l'eau versée par une main gantée, sa chemise tachée jetée à terre.
  rinse-eye: Une tête penchée de côté reçoit un filet d'eau sur l'œil du bas, du nez vers l'oreille, près d'un cadran marqué 15 minutes.
  swallowed: Un doigt dans la bouche, un verre de lait, une bouteille d'huile rouge et une bouteille d'alcool sont chacun barrés d'une croix.
  on-the-side: Un homme aux yeux fermés est couché sur le côté, un genou plié, la main sous la joue et la bouche vers le sol.
  health-centre: Un homme en sueur, soutenu par une femme gantée qui tient l'étiquette, arrive au centre de santé, près d'un téléphone affichant 118.
cards:
  - id: move-away
    kind: step
    picture: move-away
    sentences:
      s1: { text: "Éloignez vite la personne du pesticide, au grand air.", safety: true }
      s2: { text: "Protégez vos mains, et ne respirez pas le produit.", safety: true }
      s3: { text: "Faites appeler le 118.", safety: true }
  - id: skin
    kind: step
    picture: wash-skin
    sentences:
      s4: { text: "Produit sur la peau : enlevez les habits touchés.", safety: true }
      s5: { text: "Lavez la peau à grande eau, avec du savon.", safety: true }
  - id: eyes
    kind: step
    picture: rinse-eye
    sentences:
      s6: { text: "Produit dans les yeux : rincez 15 minutes à l'eau propre.", safety: true }
      s7: { text: "Puis allez au centre de santé.", safety: true }
  - id: swallowed
    kind: step
    picture: swallowed
    sentences:
      s8: { text: "Produit avalé : partez immédiatement au centre de santé.", safety: true }
      s9: { text: "Ne faites pas vomir.", safety: true }
      s10: { text: "Ne donnez ni lait, ni huile rouge, ni alcool.", safety: true }
  - id: unconscious
    kind: step
    picture: on-the-side
    sentences:
      s11: { text: "Personne évanouie : couchez-la sur le côté.", safety: true }
      s12: { text: "Ne donnez rien par la bouche.", safety: true }
      s13: { text: "Appelez le 118 et surveillez sa respiration.", safety: true }
  - id: health-centre
    kind: step
    picture: health-centre
    sentences:
      s14: { text: "Mal de tête, vertiges, sueurs, bave, vomissements, tremblements, respiration difficile : danger.", safety: true }
      s15: { text: "Au premier signe, emmenez la personne au centre de santé.", safety: true }
      s16: { text: "Emportez l'étiquette du produit.", safety: true }
      s17: { text: "Appelez les secours au 118.", safety: true }
      s18: { text: "Si un véhicule est là, partez sans les attendre.", safety: true }
