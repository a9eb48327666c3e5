id: garden-watering
title: Bien arroser
review:
  status: unreviewed
  toConfirm:
    - 3 to 4 litres per m² a day for young plants and 6 to 8 at full growth, in dry weather.
    - A straw mulch about 5 cm thick.
    - The example price of 6,000 francs a basket, seen in Lomé in early 2023.
references:
  - "Togo Ministry of Agriculture / ICAT, Techniques culturales de la tomate. https://agriculture.gouv.tg/techniques-culturales-de-la-tomate-2"
  - "Agriculture Nigeria, onion harvest and storage. https://agriculturenigeria.com/?p=7728"
  - "Enza Zaden, West and Central Africa 2020, onion guide (seed company). https://webkiosk.enzazaden.com/west-central-africa-2020-english-version/62972136/10"
  - "Off-season tomato on the Benin coast (dissertation), irrigation. http://memoireonline.com/09/12/6096/m_Etude-des-performances-agronomiques-de-la-culture-de-tomate-de-contre-saison-dans-la-zone-cotiere-d11.html"
  - "Nzaranews (April 2023), Tomates: après l'abondance au Nord, grosse inquiétude au Sud. https://nzaranews.com/togo-tomates-apres-labondance-au-nord-grosse-inquietude-au-sud"
pictures:
  finger-test: Un doigt s'enfonce dans deux terres vues en coupe, l'une mouillée seulement en surface avec une croix, l'autre mouillée jusqu'aux racines avec une coche.
  cans-per-bed: Quatre arrosoirs de 10 litres sont alignés devant une planche de jeunes plants, et huit devant une planche de grands plants de tomate.
  at-the-foot: Une maraîchère arrose le pied d'un plant de tomate au soleil levant avec une coche, et à côté un arrosoir mouille les feuilles sous la lune avec une croix.
  mulch: Une planche vue en coupe est sèche et fendue sur sa moitié nue, sombre et humide sous 5 cm de paille écartée des tiges.
  clean-water: Un puits couvert et son arrosoir portent une coche, tandis qu'un caniveau d'eau grise et un bidon à tête de mort portent chacun une croix.
  blossom-end-rot: Trois tomates sur leur branche sont vues de près, dont deux avec une large tache noire et creuse sous le fruit.
  thirsty: Un plant de tomate fané perd ses fleurs jaunes sur une terre fendue, près de trois paniers vides.
cards:
  - id: surface
    kind: problem
    picture: finger-test
    sentences:
      s1: Vous arrosez chaque jour, mais vos plants ont encore soif.
      s2: Souvent, l'eau mouille seulement le dessus de la terre.
      s3: En dessous, les racines restent au sec.
  - id: cost
    kind: why
    picture: thirsty
    sentences:
      s4: Un plant de tomate qui a soif perd ses fleurs et gâte ses fruits.
      s5: Par exemple, un panier de tomates se vend 6 000 francs.
      s6: Trois paniers perdus, ce sont 18 000 francs en moins.
  - id: amount
    kind: step
    picture: cans-per-bed
    sentences:
      s7: Avant d'arroser, enfoncez tout un doigt dans la terre.
      s8: Si le fond est sec, prenez votre arrosoir de 10 litres.
      s9: Voici l'eau qu'il faut à une planche de 10 m², dix grands pas sur un.
      s10: Par temps sec, donnez aux jeunes plants 3 à 4 arrosoirs par jour.
      s11: Quand ils sont grands, donnez 6 à 8 arrosoirs par jour à la planche.
      s35: "Pendant l'harmattan, la terre sèche plus vite : vérifiez plus souvent."
  - id: when
    kind: step
    picture: at-the-foot
    sentences:
      s12: Arrosez le matin, au pied des plants.
      s13: Des feuilles mouillées la nuit tombent vite malades.
      s14: Sur le sable, partagez l'eau entre le matin et le milieu de l'après-midi.
      s15: La tomate demande plus d'eau dès ses premières fleurs.
      s16: Pour l'oignon, arrêtez d'arroser 1 à 2 semaines avant la récolte.
  - id: mulch
    kind: step
    picture: mulch
    sentences:
      s17: Couvrez la terre de paille sèche, pour la garder humide.
      s18: Mettez 5 cm de paille, soit trois doigts d'épaisseur.
      s19: La paille ne doit pas toucher les tiges.
  - id: clean
    kind: step
    picture: clean-water
    sentences:
      s20: { text: "N'arrosez jamais avec l'eau des caniveaux ou des égouts.", safety: true }
      s21: { text: "Ne prenez jamais un bidon ou un arrosoir qui a contenu un pesticide.", safety: true }
      s22: { text: "Même lavé, il garde du poison.", safety: true }
      s23: { text: "Couvrez votre puits, car un enfant peut y tomber.", safety: true }
  - id: uneven
    kind: mistake
    picture: blossom-end-rot
    sentences:
      s24: L'erreur courante, c'est de laisser sécher la planche, puis de la noyer.
      s25: Le dessous des tomates devient alors noir.
      s26: Aucun pesticide ne soigne cette tache.
      s27: Pour protéger les prochains fruits, arrosez régulièrement.
  - id: recap
    kind: recap
    picture: finger-test
    sentences:
      s28: Retenez trois choses.
      s29: Enfoncez un doigt dans la terre avant d'arroser.
      s30: Arrosez le matin, au pied, avec une eau propre.
      s31: Couvrez la terre de paille.
  - id: task
    kind: task
    picture: mulch
    sentences:
      s32: Demain matin, arrosez une planche.
      s33: Couvrez une seule moitié avec de la paille.
      s34: Le lendemain après-midi, comparez les deux moitiés avec votre doigt.
quiz:
  - id: q1
    kind: situation
    card: amount
    prompt: Une petite pluie est tombée. Comment savoir s'il faut arroser ?
    options:
      a: Je regarde le dessus de la planche.
      b: J'enfonce un doigt dans la terre.
      c: J'attends que les plants fanent.
    answer: b
    explanation: La terre peut être mouillée dessus et sèche près des racines.
  - id: q2
    kind: recall
    card: when
    prompt: Quelle est la bonne façon d'arroser les tomates ?
    options:
      a: Le soir, sur les feuilles.
      b: À midi, sur les fleurs.
      c: Le matin, au pied des plants.
    answer: c
    explanation: L'eau va aux racines, et les feuilles restent sèches pour la nuit.
  - id: q3
    kind: situation
    card: uneven
    picture: blossom-end-rot
    prompt: Le dessous de vos tomates devient noir. Que faites-vous ?
    options:
      a: J'arrose régulièrement.
      b: Je traite avec un pesticide.
      c: J'arrête d'arroser une semaine.
    answer: a
    explanation: Cette tache vient d'un manque d'eau. Aucun pesticide ne la soigne.
  - id: q4
    kind: situation
    card: clean
    safety: true
    prompt: Votre arrosoir est percé. Avec quoi portez-vous l'eau ?
    options:
      a: Un bidon de pesticide bien lavé.
      b: Un seau qui sert seulement pour l'eau.
      c: L'arrosoir des traitements.
    answer: b
    explanation: Même lavé, un récipient de pesticide garde du poison.
  - id: q5
    kind: situation
    card: mulch
    prompt: Votre planche sèche trop vite au soleil. Que faites-vous ?
    options:
      a: Je tasse bien la terre.
      b: Je la noie une fois par semaine.
      c: Je la couvre de paille sèche.
    answer: c
    explanation: La paille protège la terre du soleil et la garde humide.
  - id: q6
    kind: situation
    card: when
    prompt: Vous récoltez vos oignons dans une semaine. Comment arrosez-vous ?
    options:
      a: J'arrête d'arroser.
      b: J'arrose deux fois plus.
      c: J'arrose comme d'habitude.
    answer: a
    explanation: Un oignon récolté bien sec se garde plus longtemps.
  - id: q7
    kind: recall
    card: when
    prompt: Quand la tomate demande-t-elle le plus d'eau ?
    options:
      a: Dans la pépinière.
      b: Dès ses premières fleurs.
      c: Quand elle a quatre feuilles.
    answer: b
    explanation: Si l'eau manque à ce moment, les fleurs tombent sans donner de fruits.
