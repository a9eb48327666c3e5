id: rice-variety
title: Choisir sa variété
fields:
  - lowland
  - irrigated
  - upland
review:
  status: unreviewed
  toConfirm:
    - The cycle lengths of IR 841, Jasmine 85 and upland NERICA.
    - Renewing with certified seed at least every 3 seasons.
references:
  - IRRI Rice Knowledge Bank, Three growth phases. http://www.knowledgebank.irri.org/extension/index.php/three-growth-phases
  - Savoir News quoting ITRA (2022), Deux variétés de riz prêtes à être vulgarisées. https://savoirnews.net/blog/2022/01/28/booster-la-production-rizicole-au-togo-deux-varietes-de-riz-pretes-a-etre-vulgarisees
  - PANA quoting ITRA, Le Nerica pourrait relancer la riziculture pluviale au Togo. http://www.panapress.com/Le-Nerica-pourrait-relancer-la-riziculture-pluviale-au-Togo--12-701477-15-lang3-index.html
  - Seed Co Malawi, NERICA 4 growing guide (seed company). https://seedcogroup.com/mw/fieldcrops/grow-nerica-4-rice-with-seed-co-expert-guide
  - IRRI Rice Knowledge Bank, How to ensure seed quality. http://knowledgebank.irri.org/step-by-step-production/pre-planting/seed-quality
  - Nzaranews (2023), Les prix des semences certifiées revus à la hausse. https://nzaranews.com/togo-les-prix-des-semences-certifiees-revus-a-la-hausse
pictures:
  mixed-field: Une rizière mélangée, avec des plants hauts et bas, certains verts et d'autres déjà jaunes.
  extra-bags: Deux piles de sacs de paddy, marquées 20 et 24, la plus grande près d'un sac de semence étiqueté.
  cycles: Trois bandes de croissance du riz marquées 100, 120 et 130 sous une bande de pluie, la plus longue finissant sur un sol sec.
  field-match: À gauche, du riz sur un plateau sec, marqué 100, et à droite, du riz dans un bas-fond inondé, marqué 120.
  roguing: Une cultivatrice arrache un plant plus haut que les autres dans un coin de rizière marqué par quatre piquets.
  trial-corner: Une ferme vue d'en haut, avec cinq casiers du même vert et un petit casier d'essai plus clair, entouré de piquets.
  bag-open: Un sac grand ouvert, avec un bol posé sur les grains.
  bag-tied: Un sac noué avec une ficelle, sans étiquette.
  bag-labelled: Un sac fermé par une couture, avec une étiquette cousue.
  reading-label: Dans une boutique, un vendeur montre du doigt à une cultivatrice l'étiquette d'un sac de semence cousu, agrandie dans un rond.
cards:
  - id: problem
    kind: problem
    picture: mixed-field
    sentences:
      s1: Dans ce champ, une partie du riz est mûre et l'autre est encore verte.
      s2: Le cultivateur a semé du paddy du marché, c'est-à-dire du riz non décortiqué.
      s3: Plusieurs variétés, plusieurs sortes de riz, y étaient mélangées.
      s4: Aucun jour de récolte ne convient à toutes.
  - id: why
    kind: why
    picture: extra-bags
    sentences:
      s5: Une bonne semence augmente la récolte, sans travail en plus.
      s6: Là où vous récoltez 20 sacs, elle peut en ajouter 1 à 4.
      s7: Cela vaut pour le bas-fond, le périmètre irrigué et le plateau.
  - id: cycle
    kind: step
    picture: cycles
    sentences:
      s8: Demandez-vous d'abord combien de temps votre parcelle reste humide.
      s9: Le cycle, c'est le nombre de jours entre le semis et la récolte.
      s10: Si l'eau part tôt, ou si vous semez tard, prenez un cycle court.
      s11: Pensez ensuite aux maladies de votre champ, puis au goût des acheteurs.
  - id: varieties
    kind: step
    picture: field-match
    sentences:
      s12: En bas-fond et en irrigué, vous pouvez prendre le riz parfumé IR 841.
      s35: Il mûrit environ 120 jours après le semis.
      s13: Le Jasmine 85 demande 130 jours, donc de l'eau plus longtemps.
      s14: Sur le plateau, prenez un Nérica de plateau, mûr 90 à 100 jours après le semis.
      s33: Les deux autres variétés y manqueraient d'eau.
  - id: certified
    kind: step
    picture: reading-label
    sentences:
      s15: Achetez de la semence certifiée, c'est-à-dire contrôlée, dans un sac cousu avec son étiquette.
      s34: Par exemple, le kilo coûtait 550 francs en 2023.
      s16: Faites-vous lire le nom de la variété et la date.
      s17: Semez une seule variété par parcelle.
      s18: Rachetez de la semence certifiée au moins une fois toutes les 3 récoltes.
  - id: saving
    kind: step
    picture: roguing
    sentences:
      s19: Pour garder votre propre semence, marquez le coin le plus sain du champ.
      s20: Arrachez-y les plants différents des autres.
      s21: Récoltez, battez et stockez à part le riz de ce coin.
      s22: "Si l'étiquette porte le mot hybride, ne ressemez pas votre récolte : les plants seraient inégaux."
  - id: mistake
    kind: mistake
    picture: trial-corner
    sentences:
      s23: L'erreur, c'est de semer tout le champ avec une variété jamais essayée.
      s24: Ce qui réussit ailleurs peut échouer chez vous.
      s25: Essayez-la d'abord dans un petit coin, à côté de votre riz habituel.
  - id: recap
    kind: recap
    picture: field-match
    sentences:
      s26: Retenez trois choses.
      s27: Choisissez le cycle selon la durée de votre eau.
      s28: Prenez une semence certifiée, avec son étiquette.
      s29: Semez une seule variété par parcelle.
  - id: task
    kind: task
    picture: cycles
    sentences:
      s30: Cette semaine, comptez les mois où votre parcelle reste humide.
      s31: Demandez à deux acheteurs quel riz ils préfèrent.
      s32: Choisissez la variété qui convient à votre eau et à votre marché.
quiz:
  - id: q1
    kind: situation
    card: cycle
    prompt: Votre bas-fond sèche tôt chaque année. Quelle variété prenez-vous ?
    options:
      a: Celle qui pousse le plus longtemps.
      b: Celle qui se vend le plus cher.
      c: Celle à cycle court.
    answer: c
    explanation: Un cycle court permet au riz de finir avant le manque d'eau.
  - id: q2
    kind: situation
    card: varieties
    prompt: Votre champ est sur une terre haute, arrosée seulement par la pluie. Que semez-vous ?
    options:
      a: Un Nérica de plateau.
      b: Du riz IR 841.
      c: Du Jasmine 85.
    answer: a
    explanation: Les deux autres variétés demandent l'eau d'un bas-fond ou d'un canal.
  - id: q3
    kind: situation
    card: certified
    prompt: Vous achetez de la semence certifiée. Quel sac prenez-vous ?
    options:
      a:
        text: Ce sac.
        picture: bag-open
      b:
        text: Ce sac.
        picture: bag-tied
      c:
        text: Ce sac.
        picture: bag-labelled
    answer: c
    explanation: La semence certifiée se vend dans un sac cousu, avec son étiquette.
  - id: q4
    kind: situation
    card: mistake
    prompt: Un ami vous vante une nouvelle variété. Que faites-vous ?
    options:
      a: Je la sème partout.
      b: Je l'essaie dans un petit coin.
      c: Je la mélange à ma semence habituelle.
    answer: b
    explanation: Un petit essai montre ce qu'elle vaut chez vous, sans risquer la récolte.
  - id: q5
    kind: situation
    card: saving
    prompt: Dans votre coin à semence, quelques plants sont bien plus hauts. Qu'en faites-vous ?
    options:
      a: Je les récolte avec les autres.
      b: Je les arrache.
      c: Je leur donne plus d'engrais.
    answer: b
    explanation: Ces plants différents mélangeraient votre prochaine semence.
  - id: q6
    kind: situation
    card: problem
    prompt: Des plants mûrs et des plants verts se mêlent partout dans votre champ. Pourquoi ?
    options:
      a: Le soleil était trop fort.
      b: La semence mêlait plusieurs variétés.
      c: Le labour était trop profond.
    answer: b
    explanation: Chaque variété mûrit à sa date. Le paddy du marché est souvent mélangé.
  - id: q7
    kind: recall
    card: cycle
    prompt: Qu'appelle-t-on le cycle du riz ?
    options:
      a: Le temps de séchage.
      b: Le temps entre deux apports d'engrais.
      c: Le temps du semis à la récolte.
    answer: c
    explanation: Le cycle vous dit combien de temps le riz occupera votre champ.
  - id: q8
    kind: situation
    card: saving
    prompt: Vous voulez garder de la semence. Où la prenez-vous ?
    options:
      a: Dans le tas, après le battage.
      b: Dans le coin le plus sain du champ.
      c: Dans les sacs invendus.
    answer: b
    explanation: Un coin sain, récolté à part, donne une semence pure.
  - id: q9
    kind: recall
    card: cycle
    prompt: Que regardez-vous en premier pour choisir une variété ?
    options:
      a: La durée de l'eau.
      b: Le parfum du riz cuit.
      c: La hauteur de la paille.
    answer: a
    explanation: Même un riz très demandé échoue si l'eau part trop tôt.
  - id: q10
    kind: recall
    card: certified
    prompt: Combien de variétés semez-vous dans une même parcelle ?
    options:
      a: Une seule variété.
      b: Deux, mélangées.
      c: Trois, pour partager le risque.
    answer: a
    explanation: Avec une seule variété, tout le champ mûrit en même temps.
