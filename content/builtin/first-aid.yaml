id: first-aid
title: Premiers secours
review:
  status: unreviewed
  toConfirm:
    - The whole sequence, with a Togolese health worker. It does not teach resuscitation.
    - That 118 answers and sends help in rural districts.
    - Plastic bags over the helper's hands when there are no gloves.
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
      s1: { text: "Éloignez vite la personne du pesticide, et mettez-la au grand air.", safety: true }
      s2: { text: "Couvrez vos mains avec des gants ou des sachets, et ne respirez pas le produit.", safety: true }
      s3: { text: "Demandez à quelqu'un d'appeler les secours, au 118.", safety: true }
  - id: skin
    kind: step
    picture: wash-skin
    sentences:
      s4: { text: "Si le produit a touché la peau, enlevez les habits salis.", safety: true }
      s5: { text: "Lavez la peau à grande eau, avec du savon.", safety: true }
  - id: eyes
    kind: step
    picture: rinse-eye
    sentences:
      s6: { text: "S'il a touché les yeux, rincez-les tout de suite à l'eau propre, pendant 15 minutes.", safety: true }
      s7: { text: "Allez ensuite au centre de santé, même si l'œil va mieux.", safety: true }
  - id: swallowed
    kind: step
    picture: swallowed
    sentences:
      s8: { text: "Si la personne en a avalé, partez immédiatement au centre de santé.", safety: true }
      s19: { text: Partez même si elle se sent bien., safety: true }
      s9: { text: Ne la faites pas vomir., safety: true }
      s10: { text: "Ne donnez ni lait, ni huile rouge, ni alcool.", safety: true }
  - id: unconscious
    kind: step
    picture: on-the-side
    sentences:
      s11: { text: "Si la personne est évanouie, couchez-la sur le côté.", safety: true }
      s12: { text: Ne lui donnez rien à boire ni à manger., safety: true }
      s13: { text: "Appelez le 118 et surveillez sa respiration.", safety: true }
  - id: health-centre
    kind: step
    picture: health-centre
    sentences:
      s14: { text: "Le mal de tête, les vertiges et les sueurs sont des signes de danger.", safety: true }
      s20: { text: "La bave, les vomissements, les tremblements et la respiration difficile aussi.", safety: true }
      s15: { text: "Au premier signe, emmenez la personne au centre de santé.", safety: true }
      s16: { text: "Emportez l'étiquette du produit.", safety: true }
      s17: { text: "Appelez les secours au 118.", safety: true }
      s18: { text: "Si un véhicule est là, partez sans attendre les secours.", safety: true }
