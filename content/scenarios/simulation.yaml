# The farm simulation. Its crops and weather are in farm.yaml. See docs/games.md.
source: >-
  Every figure here is an estimate. The living cost, the rotation effects, the news and the ranks
  are chosen for play.
title: Ma première ferme
summary: Semez, récoltez et faites grandir votre caisse.
notice: Les prix et les récoltes sont des exemples. Ce ne sont pas les prix du marché.
picture: { name: games/simulation, alt: Une femme travaille à la houe près d’un mouton. }

seasons: 8
startingCash: 300000
livingCost: 40000
areasHa: [0.25, 0.5, 1, 1.5, 2]
maxAreasHa: { tomato: 0.25, rice: 1 }
rotation: { sameCropCostPercent: 15, afterLegumeCostPercent: -10 }

inputLevels:
  - id: low
    name: Le minimum
    detail: Semence gardée, pas d’engrais, peu de sarclage.
    costFactor: 0.55
    yieldFactor: 0.45
  - id: medium
    name: Un peu plus
    detail: Semence triée, sol à moitié nourri, un sarclage.
    costFactor: 0.8
    yieldFactor: 0.75
  - id: full
    name: Tout ce qu’il faut
    detail: Semence certifiée, sol bien nourri, sarclages à temps.
    costFactor: 1
    yieldFactor: 1

news:
  - { id: poultry, crop: maize, pricePercent: 15, text: Les éleveurs de poulets cherchent du maïs. Son prix monte. }
  - { id: granaries, crop: maize, pricePercent: -20, text: Les greniers sont pleins de maïs. Son prix baisse. }
  - { id: canteens, crop: rice, pricePercent: 20, text: Les cantines achètent du riz local. Son prix monte. }
  - { id: imports, crop: rice, pricePercent: -15, text: Du riz importé arrive au marché. Le prix du riz baisse. }
  - { id: factory, crop: soybean, pricePercent: 13, text: Une usine cherche du soja. Son prix monte. }
  - { id: traders, crop: cowpea, pricePercent: 25, text: Le niébé manque à Lomé. Son prix monte. }
  - { id: feasts, crop: tomato, pricePercent: 60, text: La tomate sera mûre pour les fêtes. Son prix peut monter. }

reasons:
  asPlanned: Le temps a été normal, et votre champ a donné ce qui était prévu.
  fewInputs: Vous avez économisé sur la semence et les soins, mais vous avez perdu plus en récolte.
  sameCrop: La même culture deux fois de suite attire herbes et maladies, et le champ a coûté plus cher.
  afterLegume: La culture d’avant a nourri le sol, et votre champ a coûté moins cher.
  highPrice: Vous avez semé ce que les acheteurs cherchaient, et vous avez vendu plus cher.
  lowPrice: Le marché était déjà plein, et vous avez vendu moins cher.

habitKeptPercent: 75
habits:
  inputs:
    title: Bien soigner le champ
    praise: Bonne semence, sol nourri et sarclage coûtent, mais ils rapportent plus.
    advice: Un petit champ bien soigné rapporte plus qu’un grand champ négligé.
  rotation:
    title: Changer de culture
    praise: En changeant de culture, vous avez gardé un sol sain.
    advice: Changez de culture à chaque saison. Après le soja ou le niébé, le maïs coûte moins cher.
  forecast:
    title: Écouter la météo
    praise: Vous avez choisi des cultures faites pour le temps annoncé.
    advice: Peu de pluie annoncée ? Pensez au niébé. Beaucoup de pluie ? Pensez au riz.

ruin:
  title: La caisse est vide
  message: Il ne reste pas assez d’argent pour semer. Les récoltes n’ont pas payé le champ et la famille.
ranks:
  - fromCash: 0
    title: Ferme fragile
    message: Vous avez tenu jusqu’au bout, mais votre caisse n’a pas vraiment grandi.
  - fromCash: 400000
    title: Ferme qui pousse
    message: Vos champs ont nourri la famille, et il reste plus d’argent qu’au départ.
  - fromCash: 900000
    title: Ferme solide
    message: Votre caisse a bien grandi. Une mauvaise saison ne vous fait plus peur.
  - fromCash: 1500000
    title: Ferme modèle
    message: Tout le village vient voir comment vous faites !
