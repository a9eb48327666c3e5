id: rice-site
title: Choisir sa parcelle et sa date
fields:
  - lowland
  - irrigated
  - upland
review:
  status: unreviewed
  toConfirm:
    - The regional sowing windows (April to June in the south, late May to mid-July in the centre, June in the north).
    - The example cost of seed and fertiliser (10 kg at 550 FCFA and 1.5 bags at 18,000 FCFA a quarter hectare, 2023 prices).
    - That the southern short season is too brief for rice without stored water.
references:
  - FAO TECA 7914 / GIZ, Les bonnes pratiques de production du riz de bas-fonds, Bénin. https://123dok.net/document/q5m72037-pratiques-production-b%C3%A9nin-source-competitive-african-initiative-keywords.html
  - Agridigitale (Togo), Comment réussir la culture durable du riz. http://agridigitale.net/art-comment_reussir_la_culture_durable_du_riz.html
  - Farm Warehouse, Step by Step Rice Production in Nigeria (trade site) (also gives pesticide advice that must not be copied). https://farmwarehouse.ng/step-by-step-maize-production-in-nigeria/
  - TalkAg, note on growing upland rice in Togo (farmer platform). https://www.talkag.com/post/?src=37843
  - IRRI Rice Knowledge Bank, Three growth phases. http://www.knowledgebank.irri.org/extension/index.php/three-growth-phases
  - Adewi, Badameli and Dubreuil 2010, Évolution des saisons des pluies potentiellement utiles au Togo de 1950 à 2000. https://vdocuments.mx/evolution-des-saisons-des-pluies-lodel-yahoofr-2-costel-letg-umr-6554-cnrs.html
  - Togo Tribune, national weather service warns against sowing on February rain (2018). https://togotribune.com/news/les-agriculteurs-pris-dattendre-avant-de-semer
  - IRRI Rice Knowledge Bank, Rats. http://knowledgebank.irri.org/step-by-step-production/growth/pests-and-diseases/rats-in-pest-and-diseases
  - FAO GIEWS Country Brief, Togo, August 2018. https://reliefweb.int/report/togo/giews-country-brief-togo-02-august-2018
  - Nzaranews (2023), Les prix des semences certifiées revus à la hausse. https://nzaranews.com/togo-les-prix-des-semences-certifiees-revus-a-la-hausse
  - Agritorch (2023), La subvention des engrais au Togo. https://agritorch.tg/la-subvention-des-engrais-au-togo-un-veritable-soutien-au-secteur-agricole
pictures:
  dry-field: Une rizière au sol craquelé, avec des épis dressés et vides, devant une cultivatrice inquiète.
  valley: Une vallée en coupe, avec du riz sur le plateau sec, du riz dans le bas-fond inondé et un casier alimenté par un canal.
  ribbon: Une main roule de la terre mouillée en boudin, avec une coche, et une autre laisse tomber du sable, avec une croix.
  rotation: Le même champ de plateau deux saisons de suite, d'abord en niébé, puis en riz, reliés par une flèche.
  rain-calendar: Le riz du semis à la récolte sous une bande de pluie qui couvre la floraison, avec le nombre 30 entre la floraison et la récolte.
  neighbours: Des parcelles voisines au même stade, avec une coche, à côté d'une parcelle tardive isolée où courent des rats, avec une croix.
  soil-sand: Une main ouverte porte du sable qui coule entre les doigts.
  soil-gravel: Une main ouverte porte des miettes de terre mêlées de gravier.
  soil-roll: Une main ouverte porte un long boudin de terre lisse et courbé.
  thirsty-bags: Deux rizières de même taille, l'une en eau avec une grande pile de sacs de paddy, l'autre au sol craquelé avec une petite pile.
  measuring: Deux personnes tendent une corde à nœuds le long d'un carré de champ coté 10 m sur 10 m, marqué 100 m² au centre.
cards:
  - id: problem
    kind: problem
    picture: dry-field
    sentences:
      s1: Votre riz était bien vert, puis la pluie s'est arrêtée pendant la floraison.
      s2: À la récolte, beaucoup de grains sont vides.
      s3: Cette perte s'évite avant le semis, en choisissant bien la parcelle et la date.
  - id: why
    kind: why
    picture: thirsty-bags
    sentences:
      s4: Un riz assoiffé remplit bien moins de sacs, mais vous coûte aussi cher.
      s32: Par exemple, semence et engrais coûtaient 32 500 francs par quart d'hectare en 2023.
  - id: field-kinds
    kind: step
    picture: valley
    sentences:
      s33: Il existe trois sortes de champs de riz.
      s5: Le bas-fond, c'est le creux de la vallée, où la pluie se rassemble.
      s6: Dans un périmètre irrigué, un canal apporte l'eau.
      s7: Le plateau, c'est la terre haute, arrosée seulement par la pluie.
  - id: soil
    kind: step
    picture: ribbon
    sentences:
      s8: Choisissez un bas-fond en pente douce, humide pendant près de 5 mois.
      s9: Évitez le passage des crues, ces grandes eaux qui emportent tout.
      s10: Mouillez une poignée de terre et roulez-la entre vos mains.
      s11: Si elle forme un boudin souple, elle garde bien l'eau.
  - id: upland
    kind: step
    picture: rotation
    sentences:
      s12: Sur le plateau, semez le riz après le niébé ou le soja.
      s13: Ces plantes laissent de la nourriture dans le sol.
      s14: Évitez d'y faire du riz après du riz, ou sur une brousse juste défrichée.
  - id: date
    kind: step
    picture: rain-calendar
    sentences:
      s15: Le riz fleurit environ 30 jours avant la récolte, et il lui faut alors de l'eau.
      s16: Au sud du Togo, semez en avril sur le plateau, et d'avril à juin en bas-fond.
      s34: La petite saison des pluies y est trop courte, sauf avec une réserve d'eau.
      s17: Au centre, semez de fin mai à mi-juillet.
      s35: Au nord, semez en juin, car la pluie peut cesser dès fin septembre.
      s18: Écoutez d'abord la météo de l'année.
      s19: En irrigué, suivez le calendrier du périmètre.
  - id: mistake
    kind: mistake
    picture: neighbours
    sentences:
      s20: L'erreur courante, c'est de semer le riz en dernier, bien après le maïs.
      s21: "Ne semez pas non plus dès le premier orage : attendez des pluies régulières."
      s22: Plantez avec vos voisins, à 2 semaines près.
      s23: Sinon, les rats passent d'un champ à l'autre et se multiplient.
  - id: recap
    kind: recap
    picture: rain-calendar
    sentences:
      s24: Retenez trois choses.
      s25: Choisissez une terre qui garde l'eau.
      s26: Semez pour que le riz fleurisse avant la fin des pluies.
      s27: Plantez en même temps que vos voisins.
  - id: task
    kind: task
    picture: measuring
    sentences:
      s28: Cette semaine, mesurez votre parcelle avec une corde nouée à chaque mètre.
      s29: Un carré de 10 m de côté, environ 10 grands pas, fait 100 m².
      s30: Il faut 100 carrés comme celui-là pour faire un hectare.
      s31: Repérez où l'eau entre et sort, puis fixez votre date de semis.
quiz:
  - id: q1
    kind: situation
    card: soil
    prompt: Vous roulez la terre mouillée de trois bas-fonds. Laquelle gardera le mieux l'eau ?
    options:
      a:
        text: Cette terre.
        picture: soil-sand
      b:
        text: Cette terre.
        picture: soil-gravel
      c:
        text: Cette terre.
        picture: soil-roll
    answer: c
    explanation: Une terre qui forme un boudin souple retient l'eau.
  - id: q2
    kind: situation
    card: mistake
    prompt: Un gros orage tombe en février, puis le soleil revient. Que faites-vous ?
    options:
      a: J'attends des pluies régulières.
      b: Je sème tout dès le lendemain matin.
      c: Je sème plus profond que d'habitude.
    answer: a
    explanation: Un seul orage ne fait pas la saison. Les jeunes plants sécheraient.
  - id: q3
    kind: situation
    card: upland
    prompt: Vous avez trois champs sur le plateau. Où semez-vous le riz ?
    options:
      a: Là où poussait le riz.
      b: Sur la brousse juste défrichée.
      c: Là où poussait le niébé.
    answer: c
    explanation: Le niébé laisse dans le sol de la nourriture pour le riz.
  - id: q4
    kind: situation
    card: mistake
    prompt: Vos voisins plantent leur riz cette semaine. Quand plantez-vous ?
    options:
      a: Un mois après eux.
      b: Dans les 2 semaines qui viennent.
      c: Après ma récolte de maïs.
    answer: b
    explanation: Quand les champs sont décalés, les rats passent de l'un à l'autre.
  - id: q5
    kind: situation
    card: soil
    prompt: On vous propose trois places dans la vallée. Laquelle prenez-vous ?
    options:
      a: La pente douce et humide.
      b: Le passage des grandes crues.
      c: Le bord sableux, facile à labourer.
    answer: a
    explanation: Le riz veut une eau calme, qui reste près de 5 mois.
  - id: q6
    kind: recall
    card: date
    prompt: Combien de temps avant la récolte le riz fleurit-il ?
    options:
      a: Environ une semaine.
      b: Environ 30 jours.
      c: Environ 3 mois.
    answer: b
    explanation: Après la fleur, le grain met un mois à mûrir. L'eau doit donc durer.
  - id: q7
    kind: situation
    card: problem
    prompt: La pluie s'arrête et le sol sèche pendant la floraison. Que risquez-vous ?
    options:
      a: D'avoir des tiges trop hautes.
      b: De perdre seulement quelques feuilles.
      c: De récolter beaucoup de grains vides.
    answer: c
    explanation: Un riz qui a soif à la floraison ne remplit pas ses grains.
  - id: q8
    kind: recall
    card: field-kinds
    prompt: Qu'est-ce qu'un bas-fond ?
    options:
      a: Le creux humide d'une vallée.
      b: Une terre haute arrosée par la pluie.
      c: Un champ alimenté par un grand canal.
    answer: a
    explanation: L'eau de pluie descend et se rassemble dans le bas-fond.
  - id: q9
    kind: situation
    card: task
    prompt: Vous voulez connaître la surface de votre parcelle. Comment faites-vous ?
    options:
      a: Je l'estime à l'œil.
      b: Je la mesure avec une corde à nœuds.
      c: Je prends le chiffre du voisin.
    answer: b
    explanation: Une surface devinée fausse les quantités de semence et d'engrais. La corde donne la vraie mesure.
  - id: q10
    kind: recall
    card: task
    prompt: Un carré fait 10 m de côté. Quelle est sa surface ?
    options:
      a: Environ 100 m².
      b: Environ 40 m².
      c: Environ un hectare.
    answer: a
    explanation: 10 m sur 10 m font 100 m². Un hectare est 100 fois plus grand.
