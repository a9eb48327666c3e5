# The accounting game. Exercises are in order of difficulty. See docs/games.md.
source: Every amount is an estimate, rounded so that it can be added up on paper.
title: Le cahier de comptes
summary: Recette ou dépense ? Trouvez ce que la ferme gagne.
notice: Les prix sont des exemples. Ce ne sont pas les prix du marché.
picture: { name: games/accounting, alt: Une femme note ses comptes dans un cahier. }

passPercent: 70
victory:
  title: Vous savez tenir un cahier !
  message: Faites maintenant les comptes de votre vraie ferme, dans « Ma ferme ».

explanations:
  group: On additionne les lignes de la même famille.
  income: On additionne tout ce que la ferme a gagné.
  expense: On additionne tout ce que la ferme a coûté.
  net: On enlève les dépenses des recettes. Si les dépenses sont plus grandes, c’est une perte.

exercises:
  - id: maize-field
    title: Le champ de maïs
    hint: L’argent qui entre est une recette. L’argent qui sort est une dépense.
    conclusion: Le champ a rapporté plus qu’il n’a coûté. Le bénéfice, c’est ce qui reste après toutes les dépenses.
    transactions:
      - id: market
        label: Vous vendez du maïs au marché.
        amount: 100000
        kind: income
        explanation: Vous vendez et l’argent entre dans la caisse.
      - id: canteen
        label: La cantine vous achète deux sacs.
        amount: 40000
        kind: income
        explanation: C’est la cantine qui paie. L’argent entre chez vous.
      - id: fresh
        label: Vous vendez des épis frais.
        amount: 10000
        kind: income
        explanation: Même une petite vente se note dans le cahier.
      - id: seed
        label: Vous achetez la semence.
        amount: 5000
        kind: expense
        explanation: Vous payez la semence et l’argent sort de la caisse.
      - id: ploughing
        label: Vous payez le labour.
        amount: 20000
        kind: expense
        explanation: Un travail que vous payez fait sortir de l’argent.
      - id: fertiliser
        label: Vous achetez de l’engrais et du fumier.
        amount: 40000
        kind: expense
        explanation: Ils aident la récolte, mais il faut d’abord les payer.
      - id: weeding
        label: Des ouvriers sarclent votre champ.
        amount: 15000
        kind: expense
        explanation: Vous payez les ouvriers. L’argent sort de la caisse.

  - id: garden
    title: Le jardin de tomates
    hint: Rangez les dépenses par famille. Vous verrez où part l’argent.
    conclusion: Le jardin a beaucoup vendu, mais il a coûté encore plus. Sans cahier, on ne voit pas cette perte.
    transactions:
      - id: baskets
        label: Une revendeuse emporte dix paniers de tomates.
        amount: 70000
        kind: income
        explanation: Elle vous paie les paniers. C’est une vente.
      - id: seedlings
        label: Un voisin vous paie vos plants en trop.
        amount: 8000
        kind: income
        explanation: Les plants viennent de votre jardin. Leur vente est une recette.
      - id: pump-hire
        label: Une voisine paie pour utiliser votre motopompe.
        amount: 12000
        kind: income
        explanation: Votre matériel vous rapporte de l’argent.
      - id: seed
        label: Vous prenez des sachets de semence à la boutique.
        amount: 15000
        kind: expense
        group: Semence et engrais
        explanation: Vous payez la boutique. L’argent sort.
      - id: manure
        label: Un éleveur vous vend du fumier.
        amount: 10000
        kind: expense
        group: Semence et engrais
        explanation: C’est lui qui vend et c’est vous qui payez.
      - id: fertiliser
        label: Vous recevez le sac d’engrais commandé.
        amount: 18000
        kind: expense
        group: Semence et engrais
        explanation: Le sac entre, mais l’argent sort. Regardez toujours où va l’argent.
      - id: fuel
        label: Vous mettez de l’essence dans la motopompe.
        amount: 32000
        kind: expense
        group: Arrosage
        explanation: L’essence sert à arroser. C’est un coût du jardin.
      - id: repair
        label: Le mécanicien répare la motopompe.
        amount: 14000
        kind: expense
        group: Arrosage
        explanation: Vous payez la réparation de votre matériel.
      - id: transport
        label: Un tricycle porte vos paniers au marché.
        amount: 11000
        kind: expense
        explanation: Le transport se paie. On l’oublie souvent dans les comptes.

  - id: flock
    title: Les moutons de la fête
    hint: Attention aux pièges ! L’argent de la famille ne va pas dans le compte de la ferme.
    conclusion: L’élevage fait un bénéfice. Pour le voir, il fallait mettre à part l’argent de la famille.
    transactions:
      - id: rams
        label: Deux béliers sont vendus pour la Tabaski.
        amount: 130000
        kind: income
        group: Vente d’animaux
        explanation: La vente des animaux est la première recette de l’élevage.
      - id: ewe
        label: Le boucher vous achète une vieille brebis.
        amount: 24000
        kind: income
        group: Vente d’animaux
        explanation: Le boucher vous paie. L’argent vient de l’élevage.
      - id: manure
        label: Un maraîcher paie le fumier de la bergerie.
        amount: 6000
        kind: income
        explanation: Le fumier est aussi un produit de l’élevage.
      - id: vaccine
        label: Le vétérinaire vaccine le troupeau.
        amount: 2500
        kind: expense
        group: Santé
        explanation: Le vaccin se paie. Il coûte bien moins qu’un mouton perdu.
      - id: visit
        label: Le vétérinaire soigne un agneau.
        amount: 4500
        kind: expense
        group: Santé
        explanation: Les soins des animaux sont un coût de l’élevage.
      - id: bran
        label: Le meunier vous vend du son de maïs.
        amount: 27000
        kind: expense
        group: Nourriture
        explanation: Vous payez le son pour nourrir les moutons.
      - id: salt
        label: Vous achetez des pierres à lécher.
        amount: 6000
        kind: expense
        group: Nourriture
        explanation: Elles sont pour les moutons. C’est un coût de l’élevage.
      - id: herder
        label: Un berger garde le troupeau.
        amount: 30000
        kind: expense
        explanation: Le salaire du berger est un coût de l’élevage.
      - id: school
        label: Vous payez l’école de votre petite sœur.
        amount: 25000
        kind: neither
        explanation: L’argent sort, mais pour la famille. Ce n’est pas un coût de l’élevage.
      - id: gift
        label: Votre oncle vous offre de l’argent.
        amount: 20000
        kind: neither
        explanation: L’argent entre, mais ce ne sont pas les moutons qui l’ont gagné.

  - id: rice-loan
    title: La rizière à crédit
    hint: Un prêt n’est pas une recette, car il faut le rendre. Seuls ses intérêts sont une dépense.
    conclusion: Le prêt entre puis ressort, sans changer le résultat. La rizière a payé les intérêts et laisse un bénéfice.
    transactions:
      - id: paddy
        label: La coopérative vous paie votre paddy.
        amount: 437500
        kind: income
        group: Vente de riz
        explanation: C’est la vente de votre récolte.
      - id: mobile
        label: Une cliente paie son riz par téléphone.
        amount: 87500
        kind: income
        group: Vente de riz
        explanation: En billets ou par téléphone, une vente reste une recette.
      - id: straw
        label: Un éleveur vous achète la paille.
        amount: 15000
        kind: income
        explanation: La paille vient de la rizière. Sa vente est une recette.
      - id: seed
        label: Le semencier vous livre la semence certifiée.
        amount: 22000
        kind: expense
        group: Semence et engrais
        explanation: Vous payez la semence livrée.
      - id: fertiliser
        label: Vous retirez six sacs d’engrais au magasin.
        amount: 108000
        kind: expense
        group: Semence et engrais
        explanation: Même payé avec le prêt, l’engrais est un coût de la rizière.
      - id: tiller
        label: Un motoculteur prépare votre rizière.
        amount: 60000
        kind: expense
        group: Travaux
        explanation: Vous payez ce travail à son propriétaire.
      - id: planting
        label: Une équipe repique votre riz.
        amount: 52500
        kind: expense
        group: Travaux
        explanation: Vous payez les journées de l’équipe.
      - id: harvest
        label: Une équipe coupe et bat votre riz.
        amount: 67500
        kind: expense
        group: Travaux
        explanation: La récolte coûte du travail avant de rapporter.
      - id: interest
        label: Vous payez les intérêts du prêt.
        amount: 18000
        kind: expense
        explanation: Les intérêts sont le prix du prêt. Cet argent ne revient pas.
      - id: loan
        label: La microfinance vous prête de l’argent.
        amount: 200000
        kind: neither
        explanation: Cet argent n’est pas gagné. Il faudra le rendre.
      - id: repayment
        label: Vous rendez l’argent prêté.
        amount: 200000
        kind: neither
        explanation: Vous rendez ce qui n’était pas à vous. Ce n’est pas un coût de la rizière.
      - id: savings
        label: Vous déposez de l’argent à la tontine.
        amount: 30000
        kind: neither
        explanation: Cet argent est mis de côté. Il est toujours à vous.
