id: cocoa-selling
title: Bien vendre et faire ses comptes
review:
  status: unreviewed
  toConfirm:
    - Togo's grading rules; the limit of 3 in 100 is the Ivorian one for Grade I.
    - How buyers are identified and plots are registered.
    - The sale and its costs are an invented exercise.
    - The example price of 2,000 francs a kilo and the example sack of 60 kg.
references:
  - CBI, 8 tips on how to become EUDR-compliant in cocoa. https://cbi.eu/market-information/cocoa-cocoa-products/tips-become-eudr-compliant
  - Côte d'Ivoire coffee and cocoa authority, Normes d'exportation du cacao. http://www.cafecacao.ci/index.php?view=article&id=109%3Anormes-dexportation-du-cacao&tmpl=component&print=1&layout=default&page=&option=com_content&Itemid=180
  - COPAM cooperative, Cocoa export standards. https://copam-coop.com/normes_cacao.php?lang=en
  - "DuraCert, EUDR: geolocation. https://duracert.com/en/eudr-geolocation"
  - "Relai d'Afrique, Togo: campagne 2025-2026 (January 2026). https://relaidafrique.com/africa-news/campagne-2025-2026"
pictures:
  bowl: Un acheteur mesure du cacao au bol sous une croix, à côté d'un sac posé sur une balance sous une coche.
  missing-kilos: Deux balances portent le même sac, l'une marquée 60 kg avec une coche, l'autre 55 kg avec une croix et des billets qui s'envolent.
  cut-test: Une planche de cent fèves coupées, en dix rangées de dix, presque toutes brunes, avec une fève moisie, une grise et une trouée agrandies à côté.
  trace: Des flèches relient une parcelle de cacaoyers marquée d'un repère, un sac étiqueté et un reçu, qui portent tous le numéro 12.
  weighing: Une planteuse, son sac à ses pieds, montre du doigt le zéro d'une balance vide à un acheteur qui tient un carnet de reçus.
  margin: Une pile de billets marquée 200 000 se partage en une pile marquée 80 000 près d'outils et une pile marquée 120 000 près d'une maison.
  scale-zero: Une balance vide à grand cadran, dont l'aiguille est sur le 0.
  scale-below: Une balance vide à grand cadran, dont l'aiguille est loin à gauche du 0.
  scale-above: Une balance vide à grand cadran, dont l'aiguille est loin à droite du 0.
  set-aside: Une planteuse range une part de ses billets dans une boîte près d'un sécateur et de sacs vides, avec une coche, à côté d'un porte-monnaie vide marqué d'une croix.
cards:
  - id: blind
    kind: problem
    picture: bowl
    sentences:
      s1: Un acheteur arrive, mesure votre cacao au bol et annonce son prix.
      s2: Vous ne connaissez ni votre poids, ni votre qualité.
      s3: Vous ne pouvez donc pas discuter.
  - id: kilos
    kind: why
    picture: missing-kilos
    sentences:
      s4: "Prenons un prix qui sert seulement d'exemple : 2 000 francs le kilo."
      s5: Votre sac pèse 60 kg, mais l'acheteur en compte 55.
      s6: Sur ce seul sac, vous perdez 10 000 francs.
  - id: quality
    kind: step
    picture: cut-test
    sentences:
      s7: Prenez cent fèves au hasard, en haut, au milieu et au fond du sac.
      s8:
        text: Un adulte les coupe en long, sur une planche.
        safety: true
      s9: "Faites trois tas : les fèves moisies, les grises, et les abîmées."
      s35: Les abîmées sont les fèves trouées, germées ou plates.
      s10: Dans le meilleur cacao, aucun tas ne dépasse trois fèves.
      s11: Gardez les mauvais lots à part.
  - id: trace
    kind: step
    picture: trace
    sentences:
      s12: Les acheteurs pour l'Europe veulent savoir de quel champ vient chaque sac.
      s13: Demandez à votre coopérative d'enregistrer vos parcelles.
      s14: Cet enregistrement n'est pas un titre de propriété.
      s15: Ne vendez jamais le cacao d'un autre sous votre nom.
  - id: sale
    kind: step
    picture: weighing
    sentences:
      s16: Demandez à la coopérative le prix indicatif, un repère publié tous les quinze jours.
      s17: Pesez vos sacs avant la vente, et refusez la vente au bol.
      s18: Vendez à une coopérative ou à un acheteur enregistré.
      s19: Vérifiez que sa balance vide marque zéro.
      s20: Exigez un reçu avec la date, le poids, le prix et les retenues.
      s36: Les retenues, c'est ce que l'acheteur enlève de votre argent.
  - id: margin
    kind: step
    picture: margin
    sentences:
      s21: Dans notre exemple, vous vendez 100 kg pour 200 000 francs.
      s22: Le travail, les outils et le transport ont coûté 80 000 francs.
      s23: "Il reste 120 000 francs : c'est votre marge, ce que vous gagnez vraiment."
      s24: Chez vous, comptez aussi le travail familial, le crédit et la part du propriétaire.
  - id: spending
    kind: mistake
    picture: set-aside
    sentences:
      s25: L'erreur, c'est de prendre tout l'argent de la vente pour un bénéfice.
      s26: Mettez d'abord de côté les dépenses de la prochaine saison, car les prix peuvent baisser.
      s27: Vous éviterez de promettre votre récolte à bas prix contre un prêt.
  - id: recap
    kind: recap
    picture: weighing
    sentences:
      s28: Retenez trois choses.
      s29: Connaissez votre qualité, votre poids et le prix du moment.
      s30: Vendez votre propre cacao, contre un reçu.
      s31: Retirez vos dépenses avant de compter votre gain.
  - id: task
    kind: task
    picture: cut-test
    sentences:
      s32: Avant la prochaine vente, coupez cent fèves et comptez les défauts.
      s33: Retrouvez ensuite votre dernier reçu.
      s34: Entrez cette vente et ses dépenses dans l'application.
quiz:
  - id: q1
    kind: situation
    card: sale
    prompt: La balance de l'acheteur est encore vide. Laquelle est bien réglée ?
    options:
      a: { text: Cette balance., picture: scale-below }
      b: { text: Cette balance., picture: scale-zero }
      c: { text: Cette balance., picture: scale-above }
    answer: b
    explanation: Une balance vide doit marquer zéro, sinon le poids sera faux.
  - id: q2
    kind: situation
    card: sale
    prompt: Un acheteur veut mesurer votre cacao au bol. Que faites-vous ?
    options:
      a: J'exige une balance.
      b: Je prends mon propre bol.
      c: Je compte bien les bols.
    answer: a
    explanation: Le cacao se vend au kilo. Un bol ne dit pas le vrai poids.
  - id: q3
    kind: situation
    card: quality
    prompt: Vous voulez connaître la qualité d'un sac. Quelles fèves coupez-vous ?
    options:
      a: Les cent plus belles.
      b: Cent fèves du dessus.
      c: Cent fèves prises au hasard.
    answer: c
    explanation: Seules des fèves prises au hasard montrent la qualité de tout le sac.
  - id: q4
    kind: situation
    card: quality
    prompt: Vous avez un bon lot et un lot mal fermenté. Comment les vendez-vous ?
    options:
      a: Séparément.
      b: Bien mélangés.
      c: Le bon au-dessus du mauvais.
    answer: a
    explanation: Mélangées, les mauvaises fèves font baisser le prix de tout le cacao.
  - id: q5
    kind: situation
    card: trace
    prompt: Un inconnu veut vendre ses sacs sous votre nom. Que faites-vous ?
    options:
      a: Je vends seulement les miens.
      b: J'accepte un seul sac.
      c: J'accepte si son cacao est bien sec.
    answer: a
    explanation: Chaque sac vendu sous votre nom doit venir de vos parcelles.
  - id: q6
    kind: situation
    card: sale
    prompt: Vous vendez demain. Comment connaître le prix du moment ?
    options:
      a: Je regarde mon vieux reçu.
      b: Je demande à la coopérative.
      c: Je crois le premier acheteur venu.
    answer: b
    explanation: Un nouveau prix indicatif est publié tous les quinze jours.
  - id: q7
    kind: situation
    card: sale
    prompt: L'acheteur vous paie. Que demandez-vous avant de partir ?
    options:
      a: Son numéro de téléphone.
      b: Sa promesse de revenir.
      c: Un reçu avec le poids et le prix.
    answer: c
    explanation: Le reçu prouve la date, le poids, le prix et les retenues.
  - id: q8
    kind: situation
    card: margin
    prompt: Par exemple, vous vendez pour 100 000 francs, après 40 000 francs de dépenses. Quelle est votre marge ?
    options:
      a: "100 000 francs."
      b: "60 000 francs."
      c: "40 000 francs."
    answer: b
    explanation: La marge, c'est la vente moins les dépenses.
  - id: q9
    kind: situation
    card: spending
    prompt: Vous venez de toucher l'argent du cacao. Que faites-vous d'abord ?
    options:
      a: Je fais mes gros achats.
      b: Je dépense tout, puis j'emprunte.
      c: Je garde de quoi payer la prochaine saison.
    answer: c
    explanation: Cette réserve vous évite de promettre votre récolte à bas prix.
  - id: q10
    kind: recall
    card: trace
    prompt: À quoi sert l'enregistrement de votre parcelle ?
    options:
      a: À montrer d'où vient le cacao.
      b: À prouver que la terre est à moi.
      c: À garantir mon prix.
    answer: a
    explanation: Il relie chaque sac à son champ. Ce n'est pas un titre de propriété.
