title:
  fr: Sécher et stocker
  text: Koko siasia kple edzadzraɖo
  status: draft
s1:
  fr: Après la fermentation, vos fèves sont encore pleines d'eau.
  text: Ne kokoa ʋã vɔ la, tsi geɖe ganɔa wò kuwo me.
  status: draft
s2:
  fr: Mal séchées, elles moisissent dans le sac.
  text: Ne womeƒu nyuie o la, moisissure tona ɖe wo ŋu le kotokua me.
  status: draft
s3:
  fr: La moisissure peut y laisser un poison, qu'un nouveau séchage n'enlève pas.
  text: Moisissure ate ŋu agblẽ aɖi ɖe wo me, eye ne ègasia wo hã, aɖia medzona o.
  status: draft
s38:
  fr: Retirez donc toute fève moisie.
  text: Eya ta ɖe ku ɖe sia ɖe si ŋu moisissure le la ɖa.
  status: draft
s4:
  fr: En séchant, 10 kg de fèves fraîches donnent environ 4 kg de cacao.
  text: Ne ku mumu kg 10 ƒu la, wonaa koko abe kg 4 ene.
  status: draft
s5:
  fr: "C'est normal : c'est surtout de l'eau qui part."
  text: "Nenemae wònɔna: tsie nye akpa gãtɔ si dzona."
  status: draft
s6:
  fr: Vendre humide pour peser plus ne rapporte rien.
  text: Koko si meƒu o dzadzra be wòakpe wu la meɖea vi aɖeke o.
  status: draft
s7:
  fr: L'acheteur baisse le prix, ou refuse le sac.
  text: Nuƒlela la ɖea asia dzi kpɔtɔna, alo mexɔa kotokua o.
  status: draft
s8:
  fr: Séchez au soleil sur une claie, une natte posée sur des pieds.
  text: Sia wo ɖe ŋdɔ me le claie dzi, si nye aba si le afɔwo dzi.
  status: draft
s9:
  fr: Montez-la à un mètre, à hauteur de ceinture, loin des animaux.
  text: Na wòakɔ mita ɖeka, aɖo ali, le adzɔge tso lãwo gbɔ.
  status: draft
s10:
  fr: Étalez les fèves sur 4 à 5 cm, l'épaisseur de trois doigts.
  text: Kaka kuawo woatri cm 4 va ɖo 5, si nye asibidɛ etɔ̃.
  status: draft
s11:
  fr: Par temps gris, faites une couche plus mince.
  text: Ne alilikpo tsyɔ dziƒo la, kaka wo woanɔ lɛe wu.
  status: draft
s12:
  fr: Remuez au moins le matin, à midi et l'après-midi.
  text: Blu wo le ŋdi, le ŋdɔ kple le ɣetrɔ me teti.
  status: draft
s13:
  fr: Retirez les débris, ainsi que les fèves plates ou moisies.
  text: Ɖe gbeɖuɖɔwo, ku gbadzɛwo kple esiwo ŋu moisissure le la ɖa.
  status: draft
s14:
  fr: Couvrez avec une bâche chaque nuit, et avant la pluie.
  text: Tsyɔ bâche wo dzi zã sia zã, kple hafi tsi nadza.
  status: draft
s15:
  fr: Le séchage prend une à deux semaines.
  text: Exɔa kɔsiɖa ɖeka va ɖo eve hafi woƒuna.
  status: draft
s16:
  fr: Le soir, serrez une poignée de fèves refroidies près de votre oreille.
  text: Le fiẽ me la, mia ku siwo fa asiʋlo ɖeka le wò to gbɔ.
  status: draft
s17:
  fr: Bien sèches, elles craquent, et leur peau se casse.
  text: Ne woƒu nyuie la, wogbãna le asi me nèsena, eye woƒe tsro kakana.
  status: draft
s18:
  fr: Faites confirmer par l'appareil de la coopérative, qui mesure l'eau.
  text: Na coopérative la ƒe mɔ̃ si dzidzea tsi la naɖo kpe edzi.
  status: draft
s19:
  fr: L'appareil doit marquer environ 7 pour cent, et jamais plus de 8.
  text: Ele be mɔ̃a nafia abe 7 le alafa me ene, eye mele be wòawu 8 gbeɖe o.
  status: draft
s20:
  fr: Ne mélangez pas un lot sec avec un lot humide.
  text: Mègatsaka koko ƒuƒu kple esi meƒu o la o.
  status: draft
s21:
  fr: Mettez les fèves sèches et froides dans des sacs de jute propres.
  text: Kɔ ku siwo ƒu eye wofa la ɖe jute kotoku dzadzɛwo me.
  status: draft
s22:
  fr: Posez les sacs sur des lattes de bois, à une largeur de main du sol.
  text: Da kotokuawo ɖe ʋuƒowo dzi, asiƒome ɖeka tso anyigba.
  status: draft
s37:
  fr: Laissez 50 cm, un demi-pas, entre les sacs et les murs.
  text: Gblẽ cm 50, si nye afɔɖeɖe afã, ɖe kotokuawo kple gliwo dome.
  status: draft
s23:
  fr: Gardez le magasin sec et aéré, sans feu, carburant, engrais ni pesticide.
  text: Na agbaxɔa me naƒu eye ya nato eme; dzo, carburant, aɖu alo agble atike meganɔ eme o.
  status: draft
s24:
  fr: Ne mettez jamais d'insecticide sur les fèves.
  text: Mègade atike si wua nudzodzoewo kuawo ŋu gbeɖe o.
  status: draft
s25:
  fr: Vendez dans les deux mois.
  text: Dzra wo le ɣleti eve me.
  status: draft
s26:
  fr: Pour aller vite, certains sèchent sur le goudron ou au-dessus du feu.
  text: Ame aɖewo siaa koko ɖe goudron dzi alo ɖe dzo tame be yewoawɔ kaba.
  status: draft
s27:
  fr: Le goudron et la fumée laissent sur les fèves des produits dangereux.
  text: Goudron kple dzudzɔ gblẽa nu siwo me afɔku le la ɖe kuawo ŋu.
  status: draft
s28:
  fr: Sur la terre nue, elles prennent l'humidité et la saleté.
  text: Le anyigba ƒuƒlu dzi la, woxɔa tsi kple ɖi.
  status: draft
s29:
  fr: Gardez-les toujours sur la claie.
  text: Na woanɔ claie la dzi ɣesiaɣi.
  status: draft
s30:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s31:
  fr: Séchez sur une claie, loin de la fumée.
  text: Sia wo ɖe claie dzi, le adzɔge tso dzudzɔ gbɔ.
  status: draft
s32:
  fr: Mettez en sac des fèves froides, qui craquent.
  text: Kɔ ku siwo fa eye wogbãna le asi me la ɖe kotoku me.
  status: draft
s33:
  fr: Gardez les sacs loin du sol et des murs.
  text: Na kotokuawo nate ɖa le anyigba kple gliwo ŋu.
  status: draft
s34:
  fr: Pour votre prochain lot, serrez une poignée de fèves chaque soir.
  text: Le wò koko si gbɔna gome la, mia ku asiʋlo ɖeka fiẽ sia fiẽ.
  status: draft
s35:
  fr: Quand elles craquent, portez-en à la coopérative.
  text: Ne wole gbagbãm le asi me la, tsɔ ɖe yi coopérative la gbɔ.
  status: draft
s36:
  fr: Comparez votre avis avec celui de l'appareil.
  text: Tsɔ wò susu sɔ kple nu si mɔ̃a fia.
  status: draft
q1.prompt:
  fr: Votre cacao a fini de fermenter. Où le séchez-vous ?
  text: Wò kokoa ʋã vɔ. Afi ka nàsiae ɖo?
  status: draft
q1.a:
  fr: À cet endroit.
  text: Ɖe afi sia.
  status: draft
q1.b:
  fr: À cet endroit.
  text: Ɖe afi sia.
  status: draft
q1.c:
  fr: À cet endroit.
  text: Ɖe afi sia.
  status: draft
q1.explanation:
  fr: Sur une claie, les fèves restent propres et l'air passe dessous.
  text: Le claie dzi la, kuawo nɔa dzadzɛ, eye ya toa wo te.
  status: draft
q2.prompt:
  fr: Le ciel reste gris depuis deux jours. Comment étalez-vous les fèves ?
  text: Alilikpo tsyɔ dziƒo ŋkeke evee nye esia. Aleke nàkaka kuawo?
  status: draft
q2.a:
  fr: En couche plus épaisse.
  text: Woatri wu.
  status: draft
q2.b:
  fr: En petits tas.
  text: Woanɔ kɔ suewo me.
  status: draft
q2.c:
  fr: En couche plus mince.
  text: Woanɔ lɛe wu.
  status: draft
q2.explanation:
  fr: Une couche mince sèche mieux quand le soleil manque.
  text: Ne ŋdɔ meli o la, ku siwo wokaka lɛe la ƒuna nyuie wu.
  status: draft
q3.prompt:
  fr: La nuit tombe sur votre claie. Que faites-vous ?
  text: Zã le dodom ɖe wò claie dzi. Nu ka nàwɔ?
  status: draft
q3.a:
  fr: Je couvre les fèves.
  text: Matsyɔ nu kuawo dzi.
  status: draft
q3.b:
  fr: Je les laisse à découvert.
  text: Magblẽ wo ɖi ƒuƒlu.
  status: draft
q3.c:
  fr: J'allume un feu dessous.
  text: Mado dzo ɖe wo te.
  status: draft
q3.explanation:
  fr: La bâche protège les fèves de la rosée et de la pluie.
  text: Bâche kpɔa kuawo ta tso zãmu kple tsidzadza me.
  status: draft
q4.prompt:
  fr: Vos fèves sont sur la claie. Quand les remuez-vous ?
  text: Wò kuwo le claie dzi. Ɣekaɣi nàblu wo?
  status: draft
q4.a:
  fr: Plusieurs fois par jour.
  text: Zi geɖe le ŋkeke me.
  status: draft
q4.b:
  fr: Tous les trois jours.
  text: Ŋkeke etɔ̃ ɖe sia ɖe.
  status: draft
q4.c:
  fr: Le dernier jour.
  text: Le ŋkeke mamlɛtɔ dzi.
  status: draft
q4.explanation:
  fr: Remuées souvent, les fèves sèchent toutes ensemble.
  text: Ne woblua kuawo edziedzi la, wo katã ƒuna ɖekae.
  status: draft
q5.prompt:
  fr: Vous serrez une poignée de fèves refroidies. Quel signe montre qu'elles sont sèches ?
  text: Èmia ku siwo fa asiʋlo ɖeka. Dzesi kae fia be woƒu?
  status: draft
q5.a:
  fr: Elles collent entre elles.
  text: Woléna ɖe wo nɔewo ŋu.
  status: draft
q5.b:
  fr: Elles restent souples.
  text: Woganɔa bɔbɔe.
  status: draft
q5.c:
  fr: Elles craquent.
  text: Wogbãna le asi me.
  status: draft
q5.explanation:
  fr: Les fèves sèches craquent. L'appareil de la coopérative le confirme.
  text: Ku ƒuƒuwo gbãna le asi me. Coopérative la ƒe mɔ̃ ɖoa kpe edzi.
  status: draft
q6.prompt:
  fr: Vos fèves sont sèches, mais encore chaudes. Que faites-vous ?
  text: Wò kuwo ƒu, gake wogale dzo. Nu ka nàwɔ?
  status: draft
q6.a:
  fr: Je les laisse d'abord refroidir.
  text: Mana woafa gbã.
  status: draft
q6.b:
  fr: Je les mets vite en sac.
  text: Makɔ wo ɖe kotoku me kaba.
  status: draft
q6.c:
  fr: Je les mouille un peu.
  text: Made tsi wo vie.
  status: draft
q6.explanation:
  fr: Des fèves chaudes transpirent dans le sac, puis moisissent.
  text: Ku siwo le dzo la tea fifia le kotokua me, eye moisissure tona ɖe wo ŋu.
  status: draft
q7.prompt:
  fr: Quel sac convient pour garder le cacao ?
  text: Kotoku kae nyo be woadzra koko ɖo ɖe eme?
  status: draft
q7.a:
  fr: Un sac en plastique.
  text: Aŋe kotoku.
  status: draft
q7.b:
  fr: Un sac d'engrais bien lavé.
  text: Aɖu ƒe kotoku si woklɔ nyuie.
  status: draft
q7.c:
  fr: Un sac de jute propre.
  text: Jute kotoku dzadzɛ.
  status: draft
q7.explanation:
  fr: Le jute laisse passer l'air autour des fèves.
  text: Jute ɖea mɔ ya ƒoa xlã kuawo.
  status: draft
q8.prompt:
  fr: Vous rangez vos sacs au magasin. Où les posez-vous ?
  text: Èle wò kotokuwo ɖom ɖe agbaxɔ me. Afi ka nàda wo ɖo?
  status: draft
q8.a:
  fr: Sur le sol, au milieu.
  text: Ɖe anyigba, le titina.
  status: draft
q8.b:
  fr: Contre le mur du fond.
  text: Ɖe gli si le megbe ŋu.
  status: draft
q8.c:
  fr: Sur des lattes, loin du mur.
  text: Ɖe ʋuƒowo dzi, le adzɔge tso glia gbɔ.
  status: draft
q8.explanation:
  fr: L'air doit passer sous les sacs et tout autour.
  text: Ele be ya nato kotokuawo te, eye wòaƒo xlã wo.
  status: draft
q9.prompt:
  fr: Vous voyez des insectes dans un sac. Un voisin propose son insecticide. Que faites-vous ?
  text: Èkpɔ nudzodzoewo le kotoku aɖe me. Aƒelika aɖe be nàxɔ yeƒe atike si wua nudzodzoewo. Nu ka nàwɔ?
  status: draft
q9.a:
  fr: J'en mets sur les fèves.
  text: Made ɖe kuawo ŋu.
  status: draft
q9.b:
  fr: Je refuse ce produit.
  text: Nyemaxɔ atike sia o.
  status: draft
q9.c:
  fr: J'en mets sur le sac.
  text: Made ɖe kotokua ŋu.
  status: draft
q9.explanation:
  fr: L'insecticide empoisonnerait le cacao, que des gens vont manger.
  text: Atikea ade aɖi koko si amewo ava ɖu la me.
  status: draft
q10.prompt:
  fr: Des fèves ont moisi sur la claie. Qu'en faites-vous ?
  text: Moisissure to ɖe ku aɖewo ŋu le claie dzi. Nu ka nàtsɔ wo awɔ?
  status: draft
q10.a:
  fr: Je les sèche de nouveau.
  text: Magbugbɔ wo asia.
  status: draft
q10.b:
  fr: Je les retire du lot.
  text: Maɖe wo ɖa le bubuawo dome.
  status: draft
q10.c:
  fr: Je les frotte bien.
  text: Matutu wo ŋu nyuie.
  status: draft
q10.explanation:
  fr: Même séchée de nouveau, une fève moisie peut rester dangereuse.
  text: Ne wogbugbɔ ku si ŋu moisissure to la sia gɔ̃ hã la, afɔku ate ŋu aganɔ eme.
  status: draft
alt.mould:
  fr: Un sac de cacao ouvert et taché d'humidité, avec une loupe sur une fève coupée pleine de moisissure blanche.
  text: Koko kotoku si nu ʋu eye tsi ƒe dzesiwo le eŋu, eye loupe fia ku si me woma si me moisissure ɣi yɔ.
  status: draft
alt.weight:
  fr: Une bassine de fèves humides marquée 10 kg mène, par une flèche sous le soleil, à un tas de fèves sèches marqué 4 kg.
  text: Aŋutrɔ tso gagba si me ku mumu kg 10 le gbɔ to ŋdɔ me yi ku ƒuƒu kg 4 ƒe kɔ gbɔ.
  status: draft
alt.mat:
  fr: Une planteuse étale des fèves sur une claie marquée 1 m, à hauteur de ceinture, avec en gros plan trois doigts contre la couche de fèves.
  text: Nyɔnu agbledela aɖe le kuwo kakam ɖe claie si kɔ mita 1 ɖo ali dzi, eye asibidɛ etɔ̃ fia kuawo ƒe titrime.
  status: draft
alt.hand-test:
  fr: Un poing serre des fèves sèches près d'une oreille, avec de petits traits de craquement et des éclats de peau.
  text: Asi aɖe le ku ƒuƒuwo miam le to gbɔ, kple fli sue siwo fia be wole gbagbãm, kple tsro kakɛwo.
  status: draft
alt.store:
  fr: Des sacs de jute sur un plancher de lattes dans un magasin aéré, avec une flèche marquée 50 cm entre les sacs et le mur.
  text: Jute kotokuwo le ʋuƒowo dzi le agbaxɔ si me ya tona me, eye aŋutrɔ fia cm 50 le kotokuawo kple glia dome.
  status: draft
alt.road-smoke:
  fr: Des fèves étalées sur une route goudronnée et des fèves dans la fumée d'un feu de cuisine, toutes marquées d'une croix.
  text: Atitsoga le ku siwo wokaka ɖe goudron mɔ dzi kple ku siwo le dzodoƒe ƒe dzudzɔ me ŋu.
  status: draft
alt.dry-mat:
  fr: Des fèves étalées au soleil sur une claie à pieds.
  text: Ku siwo wokaka ɖe ŋdɔ me le claie si le afɔwo dzi la dzi.
  status: draft
alt.dry-road:
  fr: Des fèves étalées au soleil sur une route goudronnée.
  text: Ku siwo wokaka ɖe ŋdɔ me le goudron mɔ dzi.
  status: draft
alt.dry-ground:
  fr: Des fèves étalées au soleil sur la terre nue.
  text: Ku siwo wokaka ɖe ŋdɔ me le anyigba ƒuƒlu dzi.
  status: draft
alt.stir-cover:
  fr: La même claie deux fois, remuée à la main sous trois soleils du matin, de midi et de l'après-midi, puis couverte d'une bâche sous la lune et la pluie.
  text: "Claie ɖeka ma ke zi eve: wotsɔ asi le kuawo blum le ŋdi, ŋdɔ kple ɣetrɔ ƒe ɣe etɔ̃ te; emegbe wotsyɔ bâche edzi le ɣleti kple tsidzadza te."
  status: draft
