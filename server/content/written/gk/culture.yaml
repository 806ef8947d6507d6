id: culture
subjectId: gk
title:
  en: Art and culture
  hi: कला एवं संस्कृति
topics:
  - id: dance-and-music
    title:
      en: Dance and music
      hi: नृत्य एवं संगीत
  - id: festivals-and-crafts
    title:
      en: Festivals and crafts
      hi: त्योहार एवं शिल्प
  - id: monuments-and-architecture
    title:
      en: Monuments and architecture
      hi: स्मारक एवं स्थापत्य
  - id: books-and-authors
    title:
      en: Books and authors
      hi: पुस्तकें एवं लेखक
questions:
  - id: culture-001
    topicId: dance-and-music
    level: easy
    en:
      stem: Bharatanatyam developed in which state?
      options: [Tamil Nadu, Kerala, Odisha, Andhra Pradesh]
      solution: It grew out of the temple dance of Tamil Nadu, once called Sadir. It is performed to Carnatic music.
    hi:
      stem: भरतनाट्यम का विकास किस राज्य में हुआ?
      options: [तमिलनाडु, केरल, ओडिशा, आंध्र प्रदेश]
      solution: यह तमिलनाडु के मंदिर नृत्य से विकसित हुआ, जिसे पहले सादिर कहते थे। इसमें कर्नाटक संगीत का प्रयोग होता है।
  - id: culture-002
    topicId: dance-and-music
    level: easy
    en:
      stem: Garba is a folk dance of which state?
      options: [Gujarat, Punjab, Maharashtra, Haryana]
      solution: Garba is danced in circles round a lamp during Navratri. Dandiya Raas is another dance of Gujarat.
    hi:
      stem: गरबा किस राज्य का लोकनृत्य है?
      options: [गुजरात, पंजाब, महाराष्ट्र, हरियाणा]
      solution: गरबा नवरात्रि में दीप के चारों ओर घेरा बनाकर किया जाता है। डांडिया रास भी गुजरात का नृत्य है।
  - id: culture-003
    topicId: dance-and-music
    level: easy
    en:
      stem: Pandit Ravi Shankar was a master of which instrument?
      options: [Sitar, Sarod, Santoor, Flute]
      solution: Ravi Shankar took the sitar to audiences across the world. He received the Bharat Ratna in 1999.
    hi:
      stem: पंडित रविशंकर किस वाद्य के महान वादक थे?
      options: [सितार, सरोद, संतूर, बाँसुरी]
      solution: रविशंकर ने सितार को विश्व भर के श्रोताओं तक पहुँचाया। उन्हें 1999 में भारत रत्न मिला।
  - id: culture-004
    topicId: dance-and-music
    level: easy
    en:
      stem: Ustad Zakir Hussain was famous for playing which instrument?
      options: [Tabla, Shehnai, Sarangi, Pakhawaj]
      solution: He learnt the tabla from his father, Ustad Alla Rakha. Both belonged to the Punjab gharana.
    hi:
      stem: उस्ताद ज़ाकिर हुसैन किस वाद्य के लिए प्रसिद्ध थे?
      options: [तबला, शहनाई, सारंगी, पखावज]
      solution: उन्होंने अपने पिता उस्ताद अल्ला रक्खा से तबला सीखा। दोनों पंजाब घराने के थे।
  - id: culture-005
    topicId: dance-and-music
    level: easy
    en:
      stem: Ghoomar is a folk dance of which state?
      options: [Rajasthan, Assam, Karnataka, Chhattisgarh]
      solution: Women twirl in wide, flowing skirts in this dance. Kalbelia is another well-known dance of Rajasthan.
    hi:
      stem: घूमर किस राज्य का लोकनृत्य है?
      options: [राजस्थान, असम, कर्नाटक, छत्तीसगढ़]
      solution: इसमें महिलाएँ घेरदार घाघरे पहनकर घूमती हैं। कालबेलिया भी राजस्थान का प्रसिद्ध नृत्य है।
  - id: culture-006
    topicId: festivals-and-crafts
    level: easy
    en:
      stem: Onam is the main festival of which state?
      options: [Kerala, Karnataka, Goa, Telangana]
      solution: This harvest festival welcomes the legendary King Mahabali. It is known for flower carpets and snake-boat races.
    hi:
      stem: ओणम किस राज्य का प्रमुख त्योहार है?
      options: [केरल, कर्नाटक, गोवा, तेलंगाना]
      solution: फ़सल के इस पर्व में राजा महाबली का स्वागत होता है। यह फूलों की रंगोली और सर्प नौका दौड़ के लिए प्रसिद्ध है।
  - id: culture-007
    topicId: festivals-and-crafts
    level: easy
    en:
      stem: Which deity is chiefly worshipped at Chhath?
      options: [Surya, Indra, Ganesha, Varuna]
      solution: Devotees stand in water and make offerings to the setting and the rising Sun. The main Chhath falls in the month of Kartik.
    hi:
      stem: छठ पर्व में मुख्य रूप से किस देवता की उपासना होती है?
      options: [सूर्य, इंद्र, गणेश, वरुण]
      solution: व्रती जल में खड़े होकर डूबते और उगते सूर्य को अर्घ्य देते हैं। मुख्य छठ कार्तिक मास में होता है।
  - id: culture-008
    topicId: festivals-and-crafts
    level: easy
    en:
      stem: Madhubani painting belongs to which state?
      options: [Bihar, Odisha, Gujarat, Rajasthan]
      solution: Women of the Mithila region first painted it on walls and floors. It uses bold outlines and leaves little empty space.
    hi:
      stem: मधुबनी चित्रकला किस राज्य की है?
      options: [बिहार, ओडिशा, गुजरात, राजस्थान]
      solution: मिथिला की महिलाएँ इसे पहले दीवारों और फ़र्श पर बनाती थीं। इसमें गहरी रेखाएँ होती हैं और खाली स्थान बहुत कम छोड़ा जाता है।
  - id: culture-009
    topicId: festivals-and-crafts
    level: easy
    en:
      stem: Which city is famous for the Rath Yatra of Lord Jagannath?
      options: [Puri, Dwarka, Madurai, Ujjain]
      solution: At Puri the chariots of Jagannath, Balabhadra and Subhadra are pulled to the Gundicha temple in the month of Ashadha.
    hi:
      stem: कौन-सा नगर भगवान जगन्नाथ की रथयात्रा के लिए प्रसिद्ध है?
      options: [पुरी, द्वारका, मदुरै, उज्जैन]
      solution: पुरी में आषाढ़ मास में जगन्नाथ, बलभद्र और सुभद्रा के रथ खींचकर गुंडिचा मंदिर ले जाए जाते हैं।
  - id: culture-010
    topicId: festivals-and-crafts
    level: easy
    en:
      stem: Bihu is the chief festival of which state?
      options: [Assam, Sikkim, Manipur, Jharkhand]
      solution: Assam has three Bihus in the farming year. Rongali Bihu in April marks the Assamese new year.
    hi:
      stem: बिहू किस राज्य का प्रमुख त्योहार है?
      options: [असम, सिक्किम, मणिपुर, झारखंड]
      solution: असम में कृषि वर्ष में तीन बिहू होते हैं। अप्रैल का रोंगाली बिहू असमिया नववर्ष का पर्व है।
  - id: culture-011
    topicId: monuments-and-architecture
    level: easy
    en:
      stem: Which emperor built the Red Fort in Delhi?
      options: [Shah Jahan, Akbar, Aurangzeb, Humayun]
      solution: Shah Jahan built it of red sandstone for his new capital, Shahjahanabad. He also built Delhi's Jama Masjid.
    hi:
      stem: दिल्ली का लाल किला किस बादशाह ने बनवाया?
      options: [शाहजहाँ, अकबर, औरंगज़ेब, हुमायूँ]
      solution: शाहजहाँ ने अपनी नई राजधानी शाहजहानाबाद के लिए इसे लाल बलुआ पत्थर से बनवाया। दिल्ली की जामा मस्जिद भी उसी ने बनवाई।
  - id: culture-012
    topicId: monuments-and-architecture
    level: easy
    en:
      stem: In which city is the Charminar?
      options: [Hyderabad, Bhopal, Ahmedabad, Aurangabad]
      solution: Muhammad Quli Qutb Shah built it in 1591. It takes its name from its four minarets.
    hi:
      stem: चारमीनार किस शहर में है?
      options: [हैदराबाद, भोपाल, अहमदाबाद, औरंगाबाद]
      solution: इसे 1591 में मुहम्मद कुली कुतुब शाह ने बनवाया। चार मीनारों के कारण इसका यह नाम पड़ा।
  - id: culture-013
    topicId: monuments-and-architecture
    level: easy
    en:
      stem: The Ajanta caves are in which state?
      options: [Maharashtra, Madhya Pradesh, Karnataka, Gujarat]
      solution: These Buddhist caves overlook the Waghora river. Their wall paintings show many Jataka tales.
    hi:
      stem: अजंता की गुफाएँ किस राज्य में हैं?
      options: [महाराष्ट्र, मध्य प्रदेश, कर्नाटक, गुजरात]
      solution: ये बौद्ध गुफाएँ वाघोरा नदी के किनारे हैं। इनके भित्तिचित्रों में अनेक जातक कथाएँ अंकित हैं।
  - id: culture-014
    topicId: monuments-and-architecture
    level: easy
    en:
      stem: The Great Stupa at Sanchi is a monument of which religion?
      options: [Buddhism, Jainism, Sikhism, Zoroastrianism]
      solution: Ashoka began this Buddhist stupa in today's Madhya Pradesh. Its four carved gateways are called toranas.
    hi:
      stem: साँची का महास्तूप किस धर्म का स्मारक है?
      options: [बौद्ध धर्म, जैन धर्म, सिख धर्म, पारसी धर्म]
      solution: आज के मध्य प्रदेश में यह बौद्ध स्तूप अशोक ने बनवाना शुरू किया। इसके चार नक्काशीदार द्वार तोरण कहलाते हैं।
  - id: culture-015
    topicId: monuments-and-architecture
    level: easy
    en:
      stem: In which city is the Hawa Mahal?
      options: [Jaipur, Udaipur, Jodhpur, Bikaner]
      solution: Sawai Pratap Singh built it in 1799. Its many small windows let the royal women watch the street unseen.
    hi:
      stem: हवा महल किस शहर में है?
      options: [जयपुर, उदयपुर, जोधपुर, बीकानेर]
      solution: इसे 1799 में सवाई प्रताप सिंह ने बनवाया। इसके झरोखों से राजपरिवार की महिलाएँ बिना दिखे सड़क देख सकती थीं।
  - id: culture-016
    topicId: books-and-authors
    level: easy
    en:
      stem: Who wrote Gitanjali?
      options: [Rabindranath Tagore, Sarat Chandra Chatterjee, Sarojini Naidu, Kazi Nazrul Islam]
      solution: This collection of poems won Tagore the Nobel Prize in Literature in 1913. He also wrote the national anthem.
    hi:
      stem: गीतांजलि के रचयिता कौन हैं?
      options: [रवींद्रनाथ टैगोर, शरतचंद्र चट्टोपाध्याय, सरोजिनी नायडू, काज़ी नज़रुल इस्लाम]
      solution: इस काव्य संग्रह के लिए टैगोर को 1913 में साहित्य का नोबेल पुरस्कार मिला। राष्ट्रगान भी उन्हीं की रचना है।
  - id: culture-017
    topicId: books-and-authors
    level: easy
    en:
      stem: Who wrote the Sanskrit play Abhijnanashakuntalam?
      options: [Kalidasa, Banabhatta, Bhasa, Bhavabhuti]
      solution: Kalidasa's play tells of Shakuntala and King Dushyanta. He also wrote Meghaduta and Raghuvamsha.
    hi:
      stem: संस्कृत नाटक अभिज्ञानशाकुंतलम् किसने लिखा?
      options: [कालिदास, बाणभट्ट, भास, भवभूति]
      solution: कालिदास के इस नाटक में शकुंतला और राजा दुष्यंत की कथा है। मेघदूत और रघुवंश भी उनकी रचनाएँ हैं।
  - id: culture-018
    topicId: books-and-authors
    level: easy
    en:
      stem: Who wrote The Discovery of India?
      options: [Jawaharlal Nehru, Mahatma Gandhi, S. Radhakrishnan, Subhas Chandra Bose]
      solution: Nehru wrote it while imprisoned in Ahmednagar Fort. Glimpses of World History is also his work.
    hi:
      stem: ‘द डिस्कवरी ऑफ़ इंडिया’ के लेखक कौन हैं?
      options: [जवाहरलाल नेहरू, महात्मा गांधी, एस. राधाकृष्णन, सुभाष चंद्र बोस]
      solution: नेहरू ने इसे अहमदनगर किले में बंदी रहते हुए लिखा। ‘ग्लिम्प्सेज़ ऑफ़ वर्ल्ड हिस्ट्री’ भी उनकी पुस्तक है।
  - id: culture-019
    topicId: books-and-authors
    level: easy
    en:
      stem: Wings of Fire is the autobiography of whom?
      options: [A. P. J. Abdul Kalam, Vikram Sarabhai, Atal Bihari Vajpayee, Rakesh Sharma]
      solution: Kalam wrote it with Arun Tiwari. It follows him from Rameswaram to India's rocket and missile programmes.
    hi:
      stem: ‘विंग्स ऑफ़ फ़ायर’ किसकी आत्मकथा है?
      options: [ए. पी. जे. अब्दुल कलाम, विक्रम साराभाई, अटल बिहारी वाजपेयी, राकेश शर्मा]
      solution: कलाम ने इसे अरुण तिवारी के साथ लिखा। इसमें रामेश्वरम से रॉकेट और मिसाइल कार्यक्रमों तक की उनकी यात्रा है।
  - id: culture-020
    topicId: books-and-authors
    level: easy
    en:
      stem: To whom is the Panchatantra traditionally attributed?
      options: [Vishnu Sharma, Narayana Pandita, Valmiki, Somadeva]
      solution: Vishnu Sharma is said to have told these animal fables to teach three princes. Narayana Pandita wrote the Hitopadesha.
    hi:
      stem: परंपरा के अनुसार पंचतंत्र के रचयिता कौन हैं?
      options: [विष्णु शर्मा, नारायण पंडित, वाल्मीकि, सोमदेव]
      solution: कहा जाता है कि विष्णु शर्मा ने तीन राजकुमारों को सिखाने के लिए ये कथाएँ सुनाईं। नारायण पंडित ने हितोपदेश लिखा।
  - id: culture-021
    topicId: dance-and-music
    level: medium
    en:
      stem: Which classical dance began in the Vaishnava monasteries of Assam?
      options: [Sattriya, Manipuri, Odissi, Mohiniyattam]
      solution: The saint Srimanta Sankardeva shaped it. It is named after the monasteries, which are called sattras.
    hi:
      stem: कौन-सा शास्त्रीय नृत्य असम के वैष्णव मठों में जन्मा?
      options: [सत्रिया, मणिपुरी, ओडिसी, मोहिनीअट्टम]
      solution: इसे संत श्रीमंत शंकरदेव ने रूप दिया। इसका नाम उन मठों पर पड़ा जिन्हें सत्र कहते हैं।
  - id: culture-022
    topicId: dance-and-music
    level: medium
    en:
      stem: Kelucharan Mohapatra was a guru of which dance?
      options: [Odissi, Kathak, Kuchipudi, Kathakali]
      solution: He led the revival of Odissi. The dance is known for tribhanga, a pose with three bends of the body.
    hi:
      stem: केलुचरण महापात्र किस नृत्य के गुरु थे?
      options: [ओडिसी, कथक, कुचिपुड़ी, कथकली]
      solution: उन्होंने ओडिसी के पुनरुद्धार का नेतृत्व किया। यह नृत्य शरीर के तीन मोड़ों वाली त्रिभंग मुद्रा के लिए जाना जाता है।
  - id: culture-023
    topicId: dance-and-music
    level: medium
    en:
      stem: Which musician brought the santoor into Hindustani classical music?
      options: [Shivkumar Sharma, Hariprasad Chaurasia, Amjad Ali Khan, Ram Narayan]
      solution: Shivkumar Sharma adapted this folk instrument of Kashmir. Chaurasia is known for the flute and Amjad Ali Khan for the sarod.
    hi:
      stem: संतूर को हिंदुस्तानी शास्त्रीय संगीत में किसने प्रतिष्ठित किया?
      options: [शिवकुमार शर्मा, हरिप्रसाद चौरसिया, अमजद अली खाँ, राम नारायण]
      solution: शिवकुमार शर्मा ने कश्मीर के इस लोक वाद्य को शास्त्रीय रूप दिया। चौरसिया बाँसुरी और अमजद अली खाँ सरोद के लिए प्रसिद्ध हैं।
  - id: culture-024
    topicId: dance-and-music
    level: medium
    en:
      stem: Cheraw, the bamboo dance, belongs to which state?
      options: [Mizoram, Sikkim, Meghalaya, Uttarakhand]
      solution: Dancers step in and out between bamboo poles that are clapped together. It is performed at the spring festival Chapchar Kut.
    hi:
      stem: बाँस नृत्य ‘चेराव’ किस राज्य का है?
      options: [मिज़ोरम, सिक्किम, मेघालय, उत्तराखंड]
      solution: नर्तकियाँ ताल पर टकराते बाँसों के बीच पैर रखती और निकालती हैं। यह वसंत के पर्व चपचार कुट में किया जाता है।
  - id: culture-025
    topicId: dance-and-music
    level: medium
    en:
      stem: Who was the first musician to receive the Bharat Ratna?
      options: [M. S. Subbulakshmi, Lata Mangeshkar, Bhimsen Joshi, Ustad Bismillah Khan]
      solution: The Carnatic singer received it in 1998. Lata Mangeshkar and Bismillah Khan were honoured in 2001.
    hi:
      stem: संगीत के क्षेत्र से सबसे पहले भारत रत्न किसे मिला?
      options: [एम. एस. सुब्बुलक्ष्मी, लता मंगेशकर, भीमसेन जोशी, उस्ताद बिस्मिल्लाह खाँ]
      solution: कर्नाटक संगीत की इस गायिका को यह 1998 में मिला। लता मंगेशकर और बिस्मिल्लाह खाँ को 2001 में सम्मानित किया गया।
  - id: culture-026
    topicId: festivals-and-crafts
    level: medium
    en:
      stem: The Hornbill Festival is held in which state?
      options: [Nagaland, Tripura, Manipur, Arunachal Pradesh]
      solution: It is held each December at Kisama, near Kohima. The Naga tribes gather there to show their dances and crafts.
    hi:
      stem: हॉर्नबिल महोत्सव किस राज्य में होता है?
      options: [नागालैंड, त्रिपुरा, मणिपुर, अरुणाचल प्रदेश]
      solution: यह हर दिसंबर कोहिमा के पास किसामा में होता है। इसमें नागा जनजातियाँ अपने नृत्य और शिल्प प्रस्तुत करती हैं।
  - id: culture-027
    topicId: festivals-and-crafts
    level: medium
    en:
      stem: Phulkari is a traditional craft of which kind?
      options: [Embroidery, Pottery, Wood carving, Metal casting]
      solution: Phulkari, or flower work, is the silk-thread embroidery of Punjab. A cloth covered fully with it is called a bagh.
    hi:
      stem: फुलकारी किस प्रकार का पारंपरिक शिल्प है?
      options: [कढ़ाई, मिट्टी के बर्तन, लकड़ी की नक्काशी, धातु की ढलाई]
      solution: फुलकारी पंजाब की रेशमी धागों की कढ़ाई है। पूरी तरह कढ़े हुए कपड़े को बाग कहते हैं।
  - id: culture-028
    topicId: festivals-and-crafts
    level: medium
    en:
      stem: Which tribal painting of Maharashtra uses white figures made of circles and triangles?
      options: [Warli, Gond, Pattachitra, Kalamkari]
      solution: Warli artists paint with rice paste on mud walls. The circular tarpa dance is a favourite subject.
    hi:
      stem: महाराष्ट्र की किस जनजातीय चित्रकला में वृत्तों और त्रिभुजों से सफ़ेद आकृतियाँ बनाई जाती हैं?
      options: [वारली, गोंड, पट्टचित्र, कलमकारी]
      solution: वारली कलाकार मिट्टी की दीवारों पर चावल के घोल से चित्र बनाते हैं। घेरे में होने वाला तारपा नृत्य इसका प्रिय विषय है।
  - id: culture-029
    topicId: festivals-and-crafts
    level: medium
    en:
      stem: Navroz is the new year festival of which community?
      options: [Parsis, Jains, Jews, Buddhists]
      solution: The word means ‘new day’ in Persian. Parsis follow Zoroastrianism and worship in fire temples.
    hi:
      stem: नवरोज़ किस समुदाय का नववर्ष पर्व है?
      options: [पारसी, जैन, यहूदी, बौद्ध]
      solution: फ़ारसी में इस शब्द का अर्थ ‘नया दिन’ है। पारसी ज़रथुस्त्र के अनुयायी हैं और अग्नि मंदिरों में उपासना करते हैं।
  - id: culture-030
    topicId: festivals-and-crafts
    level: medium
    en:
      stem: On the bank of which river is the Simhastha Kumbh of Ujjain held?
      options: [Shipra, Godavari, Narmada, Chambal]
      solution: Ujjain stands on the Shipra and hosts the fair every twelve years. Nashik's Kumbh is held on the Godavari.
    hi:
      stem: उज्जैन का सिंहस्थ कुंभ किस नदी के तट पर लगता है?
      options: [शिप्रा, गोदावरी, नर्मदा, चंबल]
      solution: शिप्रा के तट पर बसे उज्जैन में यह मेला हर बारह वर्ष में लगता है। नासिक का कुंभ गोदावरी के तट पर होता है।
  - id: culture-031
    topicId: monuments-and-architecture
    level: medium
    en:
      stem: Which dynasty built the temples of Khajuraho?
      options: [Chandela, Paramara, Solanki, Kalachuri]
      solution: The Chandelas built these Hindu and Jain temples in the Nagara style. Kandariya Mahadeva is the largest.
    hi:
      stem: खजुराहो के मंदिर किस वंश ने बनवाए?
      options: [चंदेल, परमार, सोलंकी, कलचुरि]
      solution: चंदेलों ने ये हिंदू और जैन मंदिर नागर शैली में बनवाए। इनमें कंदरिया महादेव सबसे बड़ा है।
  - id: culture-032
    topicId: monuments-and-architecture
    level: medium
    en:
      stem: Which temple is built in the form of a chariot with twenty-four wheels?
      options: [Sun Temple at Konark, Lingaraja at Bhubaneswar, Meenakshi at Madurai, Sun Temple at Modhera]
      solution: Narasimhadeva I of the Eastern Ganga dynasty built Konark in the thirteenth century. Sailors called it the Black Pagoda.
    hi:
      stem: कौन-सा मंदिर चौबीस पहियों वाले रथ के रूप में बना है?
      options: [कोणार्क का सूर्य मंदिर, भुवनेश्वर का लिंगराज मंदिर, मदुरै का मीनाक्षी मंदिर, मोढेरा का सूर्य मंदिर]
      solution: पूर्वी गंग वंश के नरसिंहदेव प्रथम ने तेरहवीं सदी में कोणार्क मंदिर बनवाया। नाविक इसे ब्लैक पैगोडा कहते थे।
  - id: culture-033
    topicId: monuments-and-architecture
    level: medium
    en:
      stem: Who built the Brihadisvara temple at Thanjavur?
      options: [Rajaraja I, Rajendra I, Mahendravarman I, Krishnadevaraya]
      solution: The Chola king Rajaraja I completed this granite Shiva temple in about 1010. His son Rajendra built another at Gangaikondacholapuram.
    hi:
      stem: तंजावुर का बृहदीश्वर मंदिर किसने बनवाया?
      options: [राजराज प्रथम, राजेंद्र प्रथम, महेंद्रवर्मन प्रथम, कृष्णदेव राय]
      solution: चोल राजा राजराज प्रथम ने ग्रेनाइट का यह शिव मंदिर लगभग 1010 में पूरा कराया। उसके पुत्र राजेंद्र ने गंगैकोंडचोलपुरम में ऐसा ही मंदिर बनवाया।
  - id: culture-034
    topicId: monuments-and-architecture
    level: medium
    en:
      stem: The Dilwara temples at Mount Abu belong to which religion?
      options: [Jainism, Buddhism, Shaivism, Vaishnavism]
      solution: These Jain temples are famous for fine white marble carving. The oldest, Vimal Vasahi, is dedicated to Adinatha.
    hi:
      stem: माउंट आबू के दिलवाड़ा मंदिर किस धर्म के हैं?
      options: [जैन, बौद्ध, शैव, वैष्णव]
      solution: ये जैन मंदिर सफ़ेद संगमरमर की बारीक नक्काशी के लिए प्रसिद्ध हैं। सबसे पुराना विमल वसही आदिनाथ को समर्पित है।
  - id: culture-035
    topicId: monuments-and-architecture
    level: medium
    en:
      stem: Bhimbetka in Madhya Pradesh is famous for what?
      options: [Prehistoric rock paintings, Rock-cut Buddhist monasteries, Medieval stepwells, Gupta brick temples]
      solution: Its rock shelters show hunts, dances and animals painted from the Stone Age onwards. V. S. Wakankar brought them to notice.
    hi:
      stem: मध्य प्रदेश का भीमबेटका किसके लिए प्रसिद्ध है?
      options: [प्रागैतिहासिक शैलचित्र, चट्टान काटकर बने बौद्ध विहार, मध्यकालीन बावड़ियाँ, गुप्तकालीन ईंटों के मंदिर]
      solution: यहाँ के शैलाश्रयों में पाषाण काल से बने शिकार, नृत्य और पशुओं के चित्र हैं। इन्हें वी. एस. वाकणकर प्रकाश में लाए।
  - id: culture-036
    topicId: books-and-authors
    level: medium
    en:
      stem: The song Vande Mataram appears in which novel?
      options: [Anandamath, Durgeshnandini, Gora, Devdas]
      solution: Bankim Chandra Chatterjee included it in Anandamath, published in 1882. The novel is set in the Sanyasi revolt.
    hi:
      stem: वंदे मातरम् गीत किस उपन्यास में है?
      options: [आनंदमठ, दुर्गेशनंदिनी, गोरा, देवदास]
      solution: बंकिमचंद्र चट्टोपाध्याय ने इसे 1882 में प्रकाशित आनंदमठ में शामिल किया। उपन्यास की पृष्ठभूमि संन्यासी विद्रोह है।
  - id: culture-037
    topicId: books-and-authors
    level: medium
    en:
      stem: Kalhana's Rajatarangini is a history of which region?
      options: [Kashmir, Bengal, Gujarat, Malwa]
      solution: Kalhana wrote this Sanskrit chronicle of Kashmir's kings in the twelfth century. The title means ‘river of kings’.
    hi:
      stem: कल्हण की राजतरंगिणी किस क्षेत्र का इतिहास है?
      options: [कश्मीर, बंगाल, गुजरात, मालवा]
      solution: कल्हण ने बारहवीं सदी में संस्कृत में कश्मीर के राजाओं का यह इतिहास लिखा। शीर्षक का अर्थ ‘राजाओं की नदी’ है।
  - id: culture-038
    topicId: books-and-authors
    level: medium
    en:
      stem: Which writer created the fictional town of Malgudi?
      options: [R. K. Narayan, Mulk Raj Anand, Ruskin Bond, Khushwant Singh]
      solution: Malgudi first appeared in Narayan's Swami and Friends. His novel The Guide is set there too.
    hi:
      stem: काल्पनिक नगर मालगुडी की रचना किस लेखक ने की?
      options: [आर. के. नारायण, मुल्कराज आनंद, रस्किन बॉन्ड, खुशवंत सिंह]
      solution: मालगुडी पहली बार नारायण के ‘स्वामी एंड फ़्रेंड्स’ में आया। उनका उपन्यास ‘द गाइड’ भी यहीं घटित होता है।
  - id: culture-039
    topicId: books-and-authors
    level: medium
    en:
      stem: Panini's Ashtadhyayi is a work on which subject?
      options: [Grammar, Medicine, Astronomy, Statecraft]
      solution: It sets out Sanskrit grammar in about 4000 short rules. Patanjali's Mahabhashya is a commentary on it.
    hi:
      stem: पाणिनि की अष्टाध्यायी किस विषय का ग्रंथ है?
      options: [व्याकरण, चिकित्सा, खगोल विद्या, राजनीति]
      solution: इसमें लगभग 4000 सूत्रों में संस्कृत व्याकरण है। पतंजलि का महाभाष्य इसी पर लिखी व्याख्या है।
  - id: culture-040
    topicId: books-and-authors
    level: medium
    en:
      stem: Who won the Booker Prize for The God of Small Things?
      options: [Arundhati Roy, Kiran Desai, Jhumpa Lahiri, Aravind Adiga]
      solution: Roy won in 1997 for this novel set in Kerala. Kiran Desai won later for The Inheritance of Loss.
    hi:
      stem: ‘द गॉड ऑफ़ स्मॉल थिंग्स’ के लिए बुकर पुरस्कार किसे मिला?
      options: [अरुंधति रॉय, किरण देसाई, झुंपा लाहिड़ी, अरविंद अडिगा]
      solution: केरल की पृष्ठभूमि वाले इस उपन्यास के लिए रॉय को 1997 में पुरस्कार मिला। किरण देसाई को बाद में ‘द इनहेरिटेंस ऑफ़ लॉस’ के लिए मिला।
  - id: culture-041
    topicId: dance-and-music
    level: hard
    en:
      stem: In which dance is Tarangam performed on the rim of a brass plate?
      options: [Kuchipudi, Mohiniyattam, Kathak, Manipuri]
      solution: The dancer moves to the rhythm while standing on the plate, sometimes with a pot on the head. Kuchipudi is named after a village in Andhra Pradesh.
    hi:
      stem: किस नृत्य में पीतल की थाली के किनारों पर खड़े होकर ‘तरंगम’ किया जाता है?
      options: [कुचिपुड़ी, मोहिनीअट्टम, कथक, मणिपुरी]
      solution: नर्तक थाली पर खड़े होकर, कभी सिर पर घड़ा रखकर, ताल पर चलता है। कुचिपुड़ी का नाम आंध्र प्रदेश के एक गाँव पर पड़ा है।
  - id: culture-042
    topicId: dance-and-music
    level: hard
    en:
      stem: Who is NOT one of the Trinity of Carnatic music?
      options: [Purandara Dasa, Tyagaraja, Muthuswami Dikshitar, Syama Sastri]
      solution: The Trinity were all born at Tiruvarur in the eighteenth century. Purandara Dasa lived earlier and is called the grandfather of Carnatic music.
    hi:
      stem: इनमें से कौन कर्नाटक संगीत की त्रिमूर्ति में शामिल नहीं है?
      options: [पुरंदर दास, त्यागराज, मुत्तुस्वामी दीक्षितर, श्यामा शास्त्री]
      solution: त्रिमूर्ति के तीनों संगीतकार अठारहवीं सदी में तिरुवारूर में जन्मे। पुरंदर दास उनसे पहले हुए और कर्नाटक संगीत के पितामह कहलाते हैं।
  - id: culture-043
    topicId: dance-and-music
    level: hard
    en:
      stem: Pandit Bhimsen Joshi belonged to which gharana?
      options: [Kirana, Gwalior, Patiala, Mewati]
      solution: He learnt from Sawai Gandharva of the Kirana gharana. Pandit Jasraj belonged to the Mewati gharana.
    hi:
      stem: पंडित भीमसेन जोशी किस घराने के गायक थे?
      options: [किराना, ग्वालियर, पटियाला, मेवाती]
      solution: उन्होंने किराना घराने के सवाई गंधर्व से संगीत सीखा। पंडित जसराज मेवाती घराने के थे।
  - id: culture-044
    topicId: dance-and-music
    level: hard
    en:
      stem: Who grouped the ragas of Hindustani music into ten thaats?
      options: [V. N. Bhatkhande, V. D. Paluskar, Omkarnath Thakur, Venkatamakhin]
      solution: Bhatkhande's ten parent scales include Bilawal, Kalyan and Bhairav. Venkatamakhin devised the melakarta system of Carnatic music.
    hi:
      stem: हिंदुस्तानी संगीत के रागों को दस थाटों में किसने बाँटा?
      options: [वी. एन. भातखंडे, वी. डी. पलुस्कर, ओंकारनाथ ठाकुर, वेंकटमखी]
      solution: भातखंडे के दस थाटों में बिलावल, कल्याण और भैरव शामिल हैं। वेंकटमखी ने कर्नाटक संगीत की मेलकर्ता पद्धति बनाई।
  - id: culture-045
    topicId: dance-and-music
    level: hard
    en:
      stem: Pandavani, made famous by Teejan Bai, tells stories from which work?
      options: [Mahabharata, Ramayana, Gita Govinda, Prithviraj Raso]
      solution: This sung storytelling of Chhattisgarh has Bhima as its hero. The singer's tambura also serves as a prop, such as a mace.
    hi:
      stem: तीजन बाई द्वारा प्रसिद्ध की गई पंडवानी में किस ग्रंथ की कथाएँ गाई जाती हैं?
      options: [महाभारत, रामायण, गीत गोविंद, पृथ्वीराज रासो]
      solution: छत्तीसगढ़ की इस गायन शैली के नायक भीम हैं। गायक का तंबूरा अभिनय में गदा जैसी वस्तु भी बन जाता है।
  - id: culture-046
    topicId: festivals-and-crafts
    level: hard
    en:
      stem: The Hemis festival of Ladakh marks the birth of whom?
      options: [Padmasambhava, Atisha Dipankara, Nagarjuna, Milarepa]
      solution: Monks perform masked cham dances at Hemis monastery in honour of Guru Padmasambhava, who carried Buddhism to Tibet.
    hi:
      stem: लद्दाख का हेमिस उत्सव किसकी जयंती पर मनाया जाता है?
      options: [पद्मसंभव, अतीश दीपंकर, नागार्जुन, मिलारेपा]
      solution: बौद्ध धर्म को तिब्बत ले जाने वाले गुरु पद्मसंभव के सम्मान में हेमिस मठ के भिक्षु मुखौटा नृत्य ‘छम’ करते हैं।
  - id: culture-047
    topicId: festivals-and-crafts
    level: hard
    en:
      stem: The painting Bani Thani belongs to which school?
      options: [Kishangarh, Kangra, Bundi, Basohli]
      solution: It is credited to Nihal Chand, who worked for Raja Sawant Singh. Long, arched eyes are a mark of the Kishangarh style.
    hi:
      stem: ‘बणी-ठणी’ चित्र किस शैली का है?
      options: [किशनगढ़, कांगड़ा, बूँदी, बसोहली]
      solution: इसका श्रेय राजा सावंत सिंह के चित्रकार निहालचंद को दिया जाता है। लंबी, धनुषाकार आँखें किशनगढ़ शैली की पहचान हैं।
  - id: culture-048
    topicId: festivals-and-crafts
    level: hard
    en:
      stem: Which craft inlays silver in a blackened alloy of zinc and copper?
      options: [Bidri, Dhokra, Meenakari, Tarakasi]
      solution: Bidri ware is named after Bidar in Karnataka. Dhokra is lost-wax casting, and tarakasi is the silver filigree of Cuttack.
    hi:
      stem: किस शिल्प में जस्ते और ताँबे की काली की गई मिश्रधातु पर चाँदी जड़ी जाती है?
      options: [बिदरी, ढोकरा, मीनाकारी, तारकशी]
      solution: बिदरी का नाम कर्नाटक के बीदर पर पड़ा है। ढोकरा मोम के साँचे की ढलाई है और तारकशी कटक का चाँदी के तारों का काम है।
  - id: culture-049
    topicId: festivals-and-crafts
    level: hard
    en:
      stem: The Ambubachi fair is held at which temple?
      options: [Kamakhya, Kalighat, Tripura Sundari, Vaishno Devi]
      solution: The fair is held in June on the Nilachal hill in Guwahati. The temple stays closed for three days and then reopens to pilgrims.
    hi:
      stem: अंबुबाची मेला किस मंदिर में लगता है?
      options: [कामाख्या, कालीघाट, त्रिपुर सुंदरी, वैष्णो देवी]
      solution: यह मेला जून में गुवाहाटी की नीलाचल पहाड़ी पर लगता है। मंदिर तीन दिन बंद रहने के बाद श्रद्धालुओं के लिए खुलता है।
  - id: culture-050
    topicId: festivals-and-crafts
    level: hard
    en:
      stem: Who painted the famous Bharat Mata during the Swadeshi movement?
      options: [Abanindranath Tagore, Raja Ravi Varma, Nandalal Bose, Gaganendranath Tagore]
      solution: He showed her as a four-armed ascetic who offers food, cloth, learning and faith. He founded the Bengal School of art.
    hi:
      stem: स्वदेशी आंदोलन के समय ‘भारत माता’ का प्रसिद्ध चित्र किसने बनाया?
      options: [अवनींद्रनाथ टैगोर, राजा रवि वर्मा, नंदलाल बोस, गगनेंद्रनाथ टैगोर]
      solution: उन्होंने भारत माता को अन्न, वस्त्र, शिक्षा और दीक्षा देती चार भुजाओं वाली संन्यासिनी दिखाया। वे बंगाल चित्रकला शैली के प्रवर्तक थे।
  - id: culture-051
    topicId: monuments-and-architecture
    level: hard
    en:
      stem: The rock-cut Kailasa temple at Ellora is credited to which king?
      options: [Krishna I, Amoghavarsha I, Pulakeshin II, Govinda III]
      solution: The Rashtrakuta king Krishna I had it cut from a single rock, from the top downwards, in the eighth century.
    hi:
      stem: एलोरा के शैलकृत कैलाश मंदिर के निर्माण का श्रेय किस राजा को है?
      options: [कृष्ण प्रथम, अमोघवर्ष प्रथम, पुलकेशिन द्वितीय, गोविंद तृतीय]
      solution: राष्ट्रकूट राजा कृष्ण प्रथम ने आठवीं सदी में इसे एक ही चट्टान को ऊपर से नीचे तराशकर बनवाया।
  - id: culture-052
    topicId: monuments-and-architecture
    level: hard
    en:
      stem: In a Nagara temple, what is the ribbed stone disc at the top of the tower called?
      options: [Amalaka, Antarala, Mandapa, Jagati]
      solution: The amalaka sits on the shikhara, just below the kalasha. The antarala is the vestibule and the jagati the platform.
    hi:
      stem: नागर मंदिर में शिखर के ऊपर लगा धारीदार गोल पत्थर क्या कहलाता है?
      options: [आमलक, अंतराल, मंडप, जगती]
      solution: आमलक शिखर पर कलश के ठीक नीचे होता है। अंतराल गर्भगृह के आगे का कक्ष है और जगती चबूतरा है।
  - id: culture-053
    topicId: monuments-and-architecture
    level: hard
    en:
      stem: Who built the Alai Darwaza in the Qutb complex?
      options: [Alauddin Khalji, Iltutmish, Alauddin Alam Shah, Ghiyasuddin Tughlaq]
      solution: Alauddin Khalji built this gateway in 1311. It is an early Indian example of true arches and a true dome.
    hi:
      stem: कुतुब परिसर का अलाई दरवाज़ा किसने बनवाया?
      options: [अलाउद्दीन खिलजी, इल्तुतमिश, अलाउद्दीन आलम शाह, गयासुद्दीन तुगलक]
      solution: अलाउद्दीन खिलजी ने यह द्वार 1311 में बनवाया। यह भारत में वास्तविक मेहराब और गुंबद के आरंभिक उदाहरणों में से है।
  - id: culture-054
    topicId: monuments-and-architecture
    level: hard
    en:
      stem: Temples on star-shaped platforms at Belur and Halebidu are the work of which dynasty?
      options: [Hoysala, Kakatiya, Pandya, Kadamba]
      solution: The Hoysalas carved soft soapstone in great detail. The Chennakeshava temple is at Belur and the Hoysaleshwara at Halebidu.
    hi:
      stem: बेलूर और हलेबिडु में तारे के आकार के चबूतरों पर बने मंदिर किस वंश के हैं?
      options: [होयसल, काकतीय, पांड्य, कदंब]
      solution: होयसलों ने नरम सेलखड़ी पत्थर पर बारीक नक्काशी कराई। चेन्नकेशव मंदिर बेलूर में और होयसलेश्वर हलेबिडु में है।
  - id: culture-055
    topicId: monuments-and-architecture
    level: hard
    en:
      stem: The Gol Gumbaz is the tomb of which ruler?
      options: [Muhammad Adil Shah, Ibrahim Adil Shah II, Quli Qutb Shah, Ahmad Shah Bahmani]
      solution: His tomb at Vijayapura has a huge dome and a whispering gallery. His father's tomb in the same city is the Ibrahim Rauza.
    hi:
      stem: गोल गुंबद किस शासक का मकबरा है?
      options: [मुहम्मद आदिल शाह, इब्राहिम आदिल शाह द्वितीय, कुली कुतुब शाह, अहमद शाह बहमनी]
      solution: विजयपुरा के इस मकबरे में विशाल गुंबद और गूँजने वाली दीर्घा है। उसी नगर में उसके पिता का मकबरा इब्राहिम रौज़ा है।
  - id: culture-056
    topicId: books-and-authors
    level: hard
    en:
      stem: Who wrote the Tamil epic Silappadikaram?
      options: [Ilango Adigal, Sittalai Sattanar, Tiruvalluvar, Kamban]
      solution: It tells the story of Kannagi, Kovalan and an anklet. Sattanar wrote its sequel, Manimekalai.
    hi:
      stem: तमिल महाकाव्य शिलप्पदिकारम किसने लिखा?
      options: [इलंगो आडिगल, सीतलै सत्तनार, तिरुवल्लुवर, कंबन]
      solution: इसमें कण्णगी, कोवलन और एक नूपुर की कथा है। इसकी आगे की कथा सत्तनार की मणिमेखलै में है।
  - id: culture-057
    topicId: books-and-authors
    level: hard
    en:
      stem: Who received the first Jnanpith Award?
      options: [G. Sankara Kurup, Tarasankar Banerjee, Sumitranandan Pant, Ashapurna Devi]
      solution: The Malayalam poet received the award for 1965, for Odakkuzhal. Ashapurna Devi was the first woman to win it.
    hi:
      stem: पहला ज्ञानपीठ पुरस्कार किसे मिला?
      options: [जी. शंकर कुरुप, ताराशंकर बंद्योपाध्याय, सुमित्रानंदन पंत, आशापूर्णा देवी]
      solution: इस मलयालम कवि को ओटक्कुषल के लिए 1965 का पुरस्कार मिला। आशापूर्णा देवी इसे पाने वाली पहली महिला थीं।
  - id: culture-058
    topicId: books-and-authors
    level: hard
    en:
      stem: Which of these plays is attributed to King Harshavardhana?
      options: [Ratnavali, Malatimadhava, Svapnavasavadatta, Vikramorvashiya]
      solution: Harsha is credited with Ratnavali, Priyadarshika and Nagananda. Malatimadhava is by Bhavabhuti and Svapnavasavadatta by Bhasa.
    hi:
      stem: इनमें से कौन-सा नाटक राजा हर्षवर्धन की रचना माना जाता है?
      options: [रत्नावली, मालतीमाधव, स्वप्नवासवदत्ता, विक्रमोर्वशीय]
      solution: रत्नावली, प्रियदर्शिका और नागानंद हर्ष की रचनाएँ मानी जाती हैं। मालतीमाधव भवभूति का और स्वप्नवासवदत्ता भास का नाटक है।
  - id: culture-059
    topicId: books-and-authors
    level: hard
    en:
      stem: In which language did Gandhi first write Hind Swaraj?
      options: [Gujarati, Hindi, English, Marathi]
      solution: He wrote it in 1909 on a ship from London to South Africa. It is a dialogue between a Reader and an Editor.
    hi:
      stem: गांधीजी ने ‘हिंद स्वराज’ मूल रूप से किस भाषा में लिखी?
      options: [गुजराती, हिंदी, अंग्रेज़ी, मराठी]
      solution: उन्होंने इसे 1909 में लंदन से दक्षिण अफ़्रीका जाते हुए जहाज़ पर लिखा। यह पाठक और संपादक के संवाद के रूप में है।
  - id: culture-060
    topicId: books-and-authors
    level: hard
    en:
      stem: Which was the first language that the Union government recognised as classical?
      options: [Tamil, Sanskrit, Kannada, Telugu]
      solution: Tamil received the status in 2004 and Sanskrit in 2005. Kannada and Telugu followed in 2008.
    hi:
      stem: केंद्र सरकार ने सबसे पहले किस भाषा को शास्त्रीय भाषा का दर्जा दिया?
      options: [तमिल, संस्कृत, कन्नड़, तेलुगु]
      solution: तमिल को यह दर्जा 2004 में और संस्कृत को 2005 में मिला। कन्नड़ और तेलुगु को 2008 में मिला।
  - id: culture-061
    topicId: dance-and-music
    level: advanced
    en:
      stem: |-
        Match each folk theatre with its state.
        Forms: 1. Yakshagana, 2. Bhavai, 3. Maach
        States: a. Karnataka, b. Madhya Pradesh, c. Gujarat
      options: ["1-a, 2-c, 3-b", "1-b, 2-c, 3-a", "1-c, 2-b, 3-a", "1-a, 2-b, 3-c"]
      solution: Yakshagana belongs to coastal Karnataka and Bhavai theatre to Gujarat. Maach comes from the Malwa region of Madhya Pradesh.
    hi:
      stem: |-
        लोकनाट्यों को उनके राज्य से सुमेलित कीजिए।
        लोकनाट्य: 1. यक्षगान, 2. भवाई, 3. माच
        राज्य: a. कर्नाटक, b. मध्य प्रदेश, c. गुजरात
      options: ["1-a, 2-c, 3-b", "1-b, 2-c, 3-a", "1-c, 2-b, 3-a", "1-a, 2-b, 3-c"]
      solution: यक्षगान तटीय कर्नाटक का और भवाई नाट्य गुजरात का है। माच मध्य प्रदेश के मालवा क्षेत्र का लोकनाट्य है।
  - id: culture-062
    topicId: dance-and-music
    level: advanced
    en:
      stem: Which instrument is NOT correctly matched with its class?
      options: [Ghatam – Sushira (wind), Sarod – Tata (string), Mridangam – Avanaddha (drum), Manjira – Ghana (solid)]
      solution: The ghatam is a clay pot that is struck, so it is a ghana instrument. Sushira instruments, such as the flute, are blown.
    hi:
      stem: कौन-सा वाद्य अपने वर्ग से सुमेलित नहीं है?
      options: [घटम – सुषिर वाद्य, सरोद – तत वाद्य, मृदंगम – अवनद्ध वाद्य, मंजीरा – घन वाद्य]
      solution: घटम मिट्टी का घड़ा है जो आघात से बजता है, इसलिए घन वाद्य है। बाँसुरी जैसे सुषिर वाद्य फूँककर बजाए जाते हैं।
  - id: culture-063
    topicId: dance-and-music
    level: advanced
    en:
      stem: |-
        Which of these statements on the dances of Kerala is or are correct?
        1. Green make-up marks noble characters in Kathakali.
        2. Mohiniyattam is traditionally a solo dance by a woman.
        3. Kathakali actors speak their own dialogue on stage.
      options: [1 and 2 only, 2 only, 1 and 3 only, 2 and 3 only]
      solution: The green pacha face marks heroes and gods, and Mohiniyattam is a graceful solo. Kathakali actors mime while singers deliver the text.
    hi:
      stem: |-
        केरल के नृत्यों के बारे में कौन-सा/से कथन सही है/हैं?
        1. कथकली में हरा शृंगार उदात्त पात्रों का सूचक है।
        2. मोहिनीअट्टम परंपरागत रूप से स्त्री का एकल नृत्य है।
        3. कथकली के कलाकार मंच पर अपने संवाद स्वयं बोलते हैं।
      options: [केवल 1 और 2, केवल 2, केवल 1 और 3, केवल 2 और 3]
      solution: हरा ‘पच्चा’ रूप नायकों और देवताओं का है और मोहिनीअट्टम लास्यप्रधान एकल नृत्य है। कथकली में कलाकार मूक अभिनय करते हैं और पद गायक गाते हैं।
  - id: culture-064
    topicId: dance-and-music
    level: advanced
    en:
      stem: |-
        Match each dancer with her dance.
        Dancers: 1. Shovana Narayan, 2. Darshana Jhaveri, 3. Rukmini Devi Arundale
        Dances: a. Manipuri, b. Kathak, c. Bharatanatyam
      options: ["1-b, 2-a, 3-c", "1-a, 2-b, 3-c", "1-c, 2-b, 3-a", "1-b, 2-c, 3-a"]
      solution: Shovana Narayan is a Kathak dancer, and the Jhaveri sisters are known for Manipuri. Rukmini Devi founded Kalakshetra to teach Bharatanatyam.
    hi:
      stem: |-
        नृत्यांगनाओं को उनके नृत्य से सुमेलित कीजिए।
        नृत्यांगना: 1. शोभना नारायण, 2. दर्शना झवेरी, 3. रुक्मिणी देवी अरुंडेल
        नृत्य: a. मणिपुरी, b. कथक, c. भरतनाट्यम
      options: ["1-b, 2-a, 3-c", "1-a, 2-b, 3-c", "1-c, 2-b, 3-a", "1-b, 2-c, 3-a"]
      solution: शोभना नारायण कथक और झवेरी बहनें मणिपुरी के लिए प्रसिद्ध हैं। रुक्मिणी देवी ने भरतनाट्यम सिखाने के लिए कलाक्षेत्र बनाया।
  - id: culture-065
    topicId: dance-and-music
    level: advanced
    en:
      stem: |-
        Which statements about Hindustani music are correct?
        1. Dhrupad is an older form than khayal.
        2. Teentaal has a cycle of 16 beats.
        3. Bhairav is traditionally a morning raga.
      options: ["1, 2 and 3", 1 and 2 only, 2 and 3 only, 1 and 3 only]
      solution: Khayal gradually displaced the older dhrupad. Teentaal has four sections of four beats, and Bhairav is sung at daybreak.
    hi:
      stem: |-
        हिंदुस्तानी संगीत के बारे में कौन-से कथन सही हैं?
        1. ध्रुपद खयाल से पुरानी शैली है।
        2. तीनताल में 16 मात्राएँ होती हैं।
        3. भैरव परंपरा से प्रातःकालीन राग है।
      options: ["1, 2 और 3", केवल 1 और 2, केवल 2 और 3, केवल 1 और 3]
      solution: खयाल ने धीरे-धीरे पुराने ध्रुपद का स्थान लिया। तीनताल में चार-चार मात्राओं के चार विभाग हैं और भैरव भोर में गाया जाता है।
  - id: culture-066
    topicId: festivals-and-crafts
    level: advanced
    en:
      stem: |-
        Match each festival with its state.
        Festivals: 1. Wangala, 2. Nuakhai, 3. Bathukamma
        States: a. Telangana, b. Odisha, c. Meghalaya
      options: ["1-c, 2-b, 3-a", "1-b, 2-c, 3-a", "1-a, 2-c, 3-b", "1-c, 2-a, 3-b"]
      solution: Wangala is the hundred drums festival of the Garos. Nuakhai greets the new rice in western Odisha, and Bathukamma is Telangana's flower festival.
    hi:
      stem: |-
        त्योहारों को उनके राज्य से सुमेलित कीजिए।
        त्योहार: 1. वांगला, 2. नुआखाई, 3. बतुकम्मा
        राज्य: a. तेलंगाना, b. ओडिशा, c. मेघालय
      options: ["1-c, 2-b, 3-a", "1-b, 2-c, 3-a", "1-a, 2-c, 3-b", "1-c, 2-a, 3-b"]
      solution: वांगला गारो लोगों का सौ ढोलों का पर्व है। नुआखाई पश्चिमी ओडिशा में नए धान का और बतुकम्मा तेलंगाना में फूलों का पर्व है।
  - id: culture-067
    topicId: festivals-and-crafts
    level: advanced
    en:
      stem: Which textile is NOT correctly matched with its state?
      options: [Paithani – Karnataka, Patola – Gujarat, Baluchari – West Bengal, Chanderi – Madhya Pradesh]
      solution: Paithani silk saris come from Paithan and Yeola in Maharashtra. Karnataka is known for Ilkal saris and Mysore silk.
    hi:
      stem: कौन-सा वस्त्र अपने राज्य से सुमेलित नहीं है?
      options: [पैठणी – कर्नाटक, पटोला – गुजरात, बालूचरी – पश्चिम बंगाल, चंदेरी – मध्य प्रदेश]
      solution: पैठणी रेशमी साड़ियाँ महाराष्ट्र के पैठण और येवला में बनती हैं। कर्नाटक इलकल साड़ी और मैसूर सिल्क के लिए प्रसिद्ध है।
  - id: culture-068
    topicId: festivals-and-crafts
    level: advanced
    en:
      stem: |-
        Arrange these festivals as they fall from January to December.
        1. Guru Purnima
        2. Buddha Purnima
        3. Guru Nanak Jayanti
        4. Vasant Panchami
      options: ["4, 2, 1, 3", "4, 1, 2, 3", "2, 4, 1, 3", "2, 4, 3, 1"]
      solution: Vasant Panchami falls in Magha, Buddha Purnima in Vaishakha, Guru Purnima in Ashadha and Guru Nanak Jayanti in Kartik.
    hi:
      stem: |-
        इन पर्वों को जनवरी से दिसंबर के क्रम में रखिए।
        1. गुरु पूर्णिमा
        2. बुद्ध पूर्णिमा
        3. गुरु नानक जयंती
        4. वसंत पंचमी
      options: ["4, 2, 1, 3", "4, 1, 2, 3", "2, 4, 1, 3", "2, 4, 3, 1"]
      solution: वसंत पंचमी माघ में, बुद्ध पूर्णिमा वैशाख में, गुरु पूर्णिमा आषाढ़ में और गुरु नानक जयंती कार्तिक में आती है।
  - id: culture-069
    topicId: festivals-and-crafts
    level: advanced
    en:
      stem: |-
        Which of these festivals mark a new year?
        1. Ugadi
        2. Paryushan
        3. Gudi Padwa
        4. Losar
      options: ["1, 3 and 4 only", 1 and 3 only, "1, 2 and 3 only", 2 and 4 only]
      solution: Ugadi and Gudi Padwa open the year in the Deccan, and Losar is the Tibetan Buddhist new year. Paryushan is a Jain season of fasting and forgiveness.
    hi:
      stem: |-
        इनमें से कौन-से नववर्ष के पर्व हैं?
        1. उगादि
        2. पर्युषण
        3. गुड़ी पड़वा
        4. लोसर
      options: ["केवल 1, 3 और 4", केवल 1 और 3, "केवल 1, 2 और 3", केवल 2 और 4]
      solution: उगादि और गुड़ी पड़वा से दक्कन में वर्ष शुरू होता है और लोसर तिब्बती बौद्ध नववर्ष है। पर्युषण जैनों का उपवास और क्षमा का पर्व है।
  - id: culture-070
    topicId: festivals-and-crafts
    level: advanced
    en:
      stem: |-
        Which martial arts are correctly matched with their states?
        1. Kalaripayattu – Odisha
        2. Thang-Ta – Manipur
        3. Silambam – Punjab
      options: [2 only, 1 and 2 only, 2 and 3 only, 1 and 3 only]
      solution: Thang-Ta is Manipur's art of sword and spear. Kalaripayattu belongs to Kerala and Silambam to Tamil Nadu, while Punjab has Gatka.
    hi:
      stem: |-
        कौन-सी युद्ध कला/कलाएँ अपने राज्य से सुमेलित है/हैं?
        1. कलरिपयट्टु – ओडिशा
        2. थांग-ता – मणिपुर
        3. सिलंबम – पंजाब
      options: [केवल 2, केवल 1 और 2, केवल 2 और 3, केवल 1 और 3]
      solution: थांग-ता मणिपुर की तलवार और भाले की कला है। कलरिपयट्टु केरल की और सिलंबम तमिलनाडु की है, जबकि पंजाब की कला गतका है।
  - id: culture-071
    topicId: monuments-and-architecture
    level: advanced
    en:
      stem: |-
        Which of these statements on early Indian sculpture is or are correct?
        1. The Gandhara school shows Greek and Roman influence.
        2. The Mathura school worked mainly in grey schist.
        3. The Amaravati school flourished in the Krishna valley.
      options: [1 and 3 only, 1 only, 1 and 2 only, 2 and 3 only]
      solution: Grey schist was the stone of Gandhara. Mathura used spotted red sandstone, and Amaravati a pale limestone.
    hi:
      stem: |-
        प्राचीन भारतीय मूर्तिकला के बारे में कौन-सा/से कथन सही है/हैं?
        1. गांधार शैली पर यूनानी-रोमन प्रभाव है।
        2. मथुरा शैली में मुख्यतः धूसर शिस्ट पत्थर का प्रयोग हुआ।
        3. अमरावती शैली कृष्णा घाटी में फली-फूली।
      options: [केवल 1 और 3, केवल 1, केवल 1 और 2, केवल 2 और 3]
      solution: धूसर शिस्ट गांधार का पत्थर था। मथुरा में चित्तीदार लाल बलुआ पत्थर और अमरावती में हल्के रंग का चूना पत्थर प्रयुक्त हुआ।
  - id: culture-072
    topicId: monuments-and-architecture
    level: advanced
    en:
      stem: |-
        Arrange these monuments from oldest to newest.
        1. Humayun's Tomb
        2. Shore Temple
        3. Bibi ka Maqbara
        4. Qutb Minar
      options: ["2, 4, 1, 3", "4, 2, 1, 3", "4, 2, 3, 1", "2, 1, 4, 3"]
      solution: The Pallava Shore Temple dates from the eighth century and the Qutb Minar from about 1200. Humayun's Tomb was built under Akbar and Bibi ka Maqbara under Aurangzeb.
    hi:
      stem: |-
        इन स्मारकों को पुराने से नए के क्रम में रखिए।
        1. हुमायूँ का मकबरा
        2. शोर (तट) मंदिर
        3. बीबी का मकबरा
        4. कुतुब मीनार
      options: ["2, 4, 1, 3", "4, 2, 1, 3", "4, 2, 3, 1", "2, 1, 4, 3"]
      solution: पल्लवों का शोर मंदिर आठवीं सदी का और कुतुब मीनार लगभग 1200 की है। हुमायूँ का मकबरा अकबर के और बीबी का मकबरा औरंगज़ेब के समय बना।
  - id: culture-073
    topicId: monuments-and-architecture
    level: advanced
    en:
      stem: |-
        Match each Buddhist term with its meaning.
        Terms: 1. Chaitya, 2. Vihara, 3. Harmika
        Meanings: a. Monks' residence, b. Railing on top of a stupa, c. Prayer hall
      options: ["1-c, 2-a, 3-b", "1-a, 2-c, 3-b", "1-b, 2-c, 3-a", "1-c, 2-b, 3-a"]
      solution: A chaitya, as at Karle, is a hall of worship, and a vihara has cells for monks. The harmika stands on the dome and surrounds the umbrella.
    hi:
      stem: |-
        बौद्ध स्थापत्य के शब्दों को उनके अर्थ से सुमेलित कीजिए।
        शब्द: 1. चैत्य, 2. विहार, 3. हर्मिका
        अर्थ: a. भिक्षुओं का निवास, b. स्तूप के शीर्ष की वेदिका, c. प्रार्थना कक्ष
      options: ["1-c, 2-a, 3-b", "1-a, 2-c, 3-b", "1-b, 2-c, 3-a", "1-c, 2-b, 3-a"]
      solution: कार्ले जैसा चैत्य पूजा का कक्ष है और विहार में भिक्षुओं की कोठरियाँ होती हैं। हर्मिका स्तूप के गुंबद पर छत्र को घेरती है।
  - id: culture-074
    topicId: monuments-and-architecture
    level: advanced
    en:
      stem: Which monument is NOT correctly matched with its place?
      options: [Rani ki Vav – Bundi, Vitthala temple – Hampi, Jahaz Mahal – Mandu, Ramappa temple – Palampet]
      solution: Rani ki Vav is a stepwell at Patan in Gujarat. It is credited to Queen Udayamati of the Solanki dynasty.
    hi:
      stem: कौन-सा स्मारक अपने स्थान से सुमेलित नहीं है?
      options: [रानी की वाव – बूँदी, विट्ठल मंदिर – हंपी, जहाज़ महल – मांडू, रामप्पा मंदिर – पालमपेट]
      solution: रानी की वाव गुजरात के पाटन की बावड़ी है। इसके निर्माण का श्रेय सोलंकी वंश की रानी उदयमती को है।
  - id: culture-075
    topicId: monuments-and-architecture
    level: advanced
    en:
      stem: |-
        Which of these are typical of a large Dravida temple?
        1. A tower that curves inwards as it rises
        2. Tall gateways called gopurams
        3. An enclosing wall and a water tank
      options: [2 and 3 only, 2 only, 1 and 2 only, 1 and 3 only]
      solution: A Dravida temple has walls, gopurams, a tank and a stepped pyramid called the vimana. The curving shikhara belongs to the Nagara style.
    hi:
      stem: |-
        इनमें से कौन-सी विशाल द्रविड़ मंदिर की विशेषताएँ हैं?
        1. ऊपर की ओर भीतर मुड़ता वक्राकार शिखर
        2. गोपुरम कहलाने वाले ऊँचे प्रवेश द्वार
        3. चारदीवारी और जलकुंड
      options: [केवल 2 और 3, केवल 2, केवल 1 और 2, केवल 1 और 3]
      solution: द्रविड़ मंदिर में चारदीवारी, गोपुरम, कुंड और सीढ़ीदार पिरामिड जैसा विमान होता है। वक्राकार शिखर नागर शैली की पहचान है।
  - id: culture-076
    topicId: books-and-authors
    level: advanced
    en:
      stem: |-
        Match each Sanskrit work with its author.
        Works: 1. Mudrarakshasa, 2. Mrichchhakatika, 3. Buddhacharita
        Authors: a. Vishakhadatta, b. Ashvaghosha, c. Shudraka
      options: ["1-a, 2-c, 3-b", "1-c, 2-a, 3-b", "1-b, 2-a, 3-c", "1-a, 2-b, 3-c"]
      solution: Vishakhadatta's play is about Chanakya, and Shudraka's about Charudatta and Vasantasena. Ashvaghosha wrote the Buddha's life in verse.
    hi:
      stem: |-
        संस्कृत ग्रंथों को उनके लेखक से सुमेलित कीजिए।
        ग्रंथ: 1. मुद्राराक्षस, 2. मृच्छकटिक, 3. बुद्धचरित
        लेखक: a. विशाखदत्त, b. अश्वघोष, c. शूद्रक
      options: ["1-a, 2-c, 3-b", "1-c, 2-a, 3-b", "1-b, 2-a, 3-c", "1-a, 2-b, 3-c"]
      solution: विशाखदत्त का नाटक चाणक्य पर और शूद्रक का चारुदत्त व वसंतसेना पर है। अश्वघोष ने बुद्ध का जीवन काव्य में लिखा।
  - id: culture-077
    topicId: books-and-authors
    level: advanced
    en:
      stem: Which book is NOT correctly matched with its author?
      options: [India Divided – Lala Lajpat Rai, India Wins Freedom – Abul Kalam Azad, Annihilation of Caste – B. R. Ambedkar, The Indian Struggle – Subhas Chandra Bose]
      solution: Rajendra Prasad wrote India Divided, which argues against partition. Lajpat Rai wrote Unhappy India.
    hi:
      stem: कौन-सी पुस्तक अपने लेखक से सुमेलित नहीं है?
      options: [इंडिया डिवाइडेड – लाला लाजपत राय, इंडिया विन्स फ़्रीडम – अबुल कलाम आज़ाद, एनिहिलेशन ऑफ़ कास्ट – बी. आर. आंबेडकर, द इंडियन स्ट्रगल – सुभाष चंद्र बोस]
      solution: विभाजन के विरुद्ध तर्क देने वाली ‘इंडिया डिवाइडेड’ राजेंद्र प्रसाद ने लिखी। लाजपत राय की पुस्तक ‘अनहैप्पी इंडिया’ है।
  - id: culture-078
    topicId: books-and-authors
    level: advanced
    en:
      stem: |-
        Which works are correctly matched with their original language?
        1. Gita Govinda – Bengali
        2. Baburnama – Persian
        3. Amuktamalyada – Telugu
      options: [3 only, 2 and 3 only, 1 and 3 only, 2 only]
      solution: Krishnadevaraya wrote Amuktamalyada in Telugu. Jayadeva's Gita Govinda is in Sanskrit, and Babur wrote in Chagatai Turkish.
    hi:
      stem: |-
        कौन-सी रचना/रचनाएँ अपनी मूल भाषा से सुमेलित है/हैं?
        1. गीत गोविंद – बांग्ला
        2. बाबरनामा – फ़ारसी
        3. आमुक्तमाल्यद – तेलुगु
      options: [केवल 3, केवल 2 और 3, केवल 1 और 3, केवल 2]
      solution: कृष्णदेव राय ने आमुक्तमाल्यद तेलुगु में लिखी। जयदेव का गीत गोविंद संस्कृत में है और बाबर ने चगताई तुर्की में लिखा।
  - id: culture-079
    topicId: books-and-authors
    level: advanced
    en:
      stem: |-
        Match each scholar with his work.
        Scholars: 1. Varahamihira, 2. Bhaskara II, 3. Sharngadeva
        Works: a. Lilavati, b. Sangita Ratnakara, c. Brihat Samhita
      options: ["1-c, 2-a, 3-b", "1-a, 2-c, 3-b", "1-a, 2-b, 3-c", "1-c, 2-b, 3-a"]
      solution: The Brihat Samhita is Varahamihira's encyclopaedia. Lilavati is Bhaskara's book of arithmetic, and Sangita Ratnakara is a treatise on music.
    hi:
      stem: |-
        विद्वानों को उनके ग्रंथ से सुमेलित कीजिए।
        विद्वान: 1. वराहमिहिर, 2. भास्कर द्वितीय, 3. शार्ङ्गदेव
        ग्रंथ: a. लीलावती, b. संगीत रत्नाकर, c. बृहत्संहिता
      options: ["1-c, 2-a, 3-b", "1-a, 2-c, 3-b", "1-a, 2-b, 3-c", "1-c, 2-b, 3-a"]
      solution: बृहत्संहिता वराहमिहिर का विश्वकोश जैसा ग्रंथ है। लीलावती भास्कर की अंकगणित की पुस्तक है और संगीत रत्नाकर संगीतशास्त्र का ग्रंथ है।
  - id: culture-080
    topicId: books-and-authors
    level: advanced
    en:
      stem: |-
        Which novels are correctly matched with their authors?
        1. Train to Pakistan – Khushwant Singh
        2. A Suitable Boy – Vikram Seth
        3. The Shadow Lines – Salman Rushdie
      options: [1 and 2 only, 1 only, 2 and 3 only, "1, 2 and 3"]
      solution: The Shadow Lines is by Amitav Ghosh. Rushdie's best-known novel is Midnight's Children.
    hi:
      stem: |-
        कौन-से उपन्यास अपने लेखक से सुमेलित हैं?
        1. ट्रेन टू पाकिस्तान – खुशवंत सिंह
        2. ए सूटेबल बॉय – विक्रम सेठ
        3. द शैडो लाइन्स – सलमान रुश्दी
      options: [केवल 1 और 2, केवल 1, केवल 2 और 3, "1, 2 और 3"]
      solution: ‘द शैडो लाइन्स’ अमिताव घोष का उपन्यास है। रुश्दी का सबसे प्रसिद्ध उपन्यास ‘मिडनाइट्स चिल्ड्रन’ है।
  - id: culture-081
    topicId: dance-and-music
    level: easy
    reserved: true
    en:
      stem: Giddha is a women's folk dance of which state?
      options: [Punjab, Bihar, Gujarat, Odisha]
      solution: Women clap and sing short verses called boliyan in Giddha. Bhangra is its counterpart among men.
    hi:
      stem: गिद्धा किस राज्य की महिलाओं का लोकनृत्य है?
      options: [पंजाब, बिहार, गुजरात, ओडिशा]
      solution: गिद्धा में महिलाएँ ताली बजाते हुए बोलियाँ गाती हैं। पुरुषों का ऐसा ही नृत्य भांगड़ा है।
  - id: culture-082
    topicId: festivals-and-crafts
    level: easy
    reserved: true
    en:
      stem: Which harvest festival of Tamil Nadu falls in January?
      options: [Pongal, Vishu, Baisakhi, Hareli]
      solution: Pongal is named after a dish of new rice boiled with milk. It coincides with Makar Sankranti.
    hi:
      stem: तमिलनाडु का कौन-सा फ़सल पर्व जनवरी में आता है?
      options: [पोंगल, विषु, बैसाखी, हरेली]
      solution: पोंगल का नाम दूध में पके नए चावल के व्यंजन पर है। यह मकर संक्रांति के समय मनाया जाता है।
  - id: culture-083
    topicId: dance-and-music
    level: medium
    reserved: true
    en:
      stem: Lavani is a song and dance tradition of which state?
      options: [Maharashtra, Karnataka, Rajasthan, Madhya Pradesh]
      solution: Lavani is danced to the quick beat of the dholki. It is a main part of the folk theatre Tamasha.
    hi:
      stem: लावणी किस राज्य की गीत-नृत्य परंपरा है?
      options: [महाराष्ट्र, कर्नाटक, राजस्थान, मध्य प्रदेश]
      solution: लावणी ढोलकी की तेज़ ताल पर की जाती है। यह लोकनाट्य तमाशा का मुख्य अंग है।
  - id: culture-084
    topicId: monuments-and-architecture
    level: medium
    reserved: true
    en:
      stem: Where is the giant monolithic statue of Gommateshwara?
      options: [Shravanabelagola, Mahabalipuram, Pattadakal, Nagarjunakonda]
      solution: The minister Chamundaraya had this statue of Bahubali carved in Karnataka. It is anointed about every twelve years.
    hi:
      stem: गोमटेश्वर की विशाल एकाश्म प्रतिमा कहाँ है?
      options: [श्रवणबेलगोला, महाबलीपुरम, पट्टदकल, नागार्जुनकोंडा]
      solution: कर्नाटक में बाहुबली की यह प्रतिमा मंत्री चामुंडराय ने बनवाई। लगभग हर बारह वर्ष में इसका महामस्तकाभिषेक होता है।
  - id: culture-085
    topicId: books-and-authors
    level: medium
    reserved: true
    en:
      stem: Who is the traditional author of the Natyashastra?
      options: [Bharata Muni, Matanga Muni, Nandikeshvara, Abhinavagupta]
      solution: Bharata's treatise covers drama, dance and music and sets out the theory of rasa. Abhinavagupta wrote a commentary on it.
    hi:
      stem: नाट्यशास्त्र के रचयिता कौन माने जाते हैं?
      options: [भरत मुनि, मतंग मुनि, नंदिकेश्वर, अभिनवगुप्त]
      solution: भरत के इस ग्रंथ में नाटक, नृत्य, संगीत और रस सिद्धांत का विवेचन है। अभिनवगुप्त ने इस पर टीका लिखी।
  - id: culture-086
    topicId: festivals-and-crafts
    level: medium
    reserved: true
    en:
      stem: Which tree is worshipped at the Sarhul festival of Jharkhand?
      options: [Sal, Peepal, Neem, Banyan]
      solution: The Oraon, Munda and Ho peoples hold Sarhul in spring, when the sal flowers. Prayers are offered in a sacred grove called the sarna.
    hi:
      stem: झारखंड के सरहुल पर्व में किस वृक्ष की पूजा होती है?
      options: [साल, पीपल, नीम, बरगद]
      solution: उराँव, मुंडा और हो लोग वसंत में साल के फूलने पर सरहुल मनाते हैं। पूजा सरना नामक पवित्र उपवन में होती है।
  - id: culture-087
    topicId: monuments-and-architecture
    level: hard
    reserved: true
    en:
      stem: Who built the Martand Sun Temple?
      options: [Lalitaditya, Avantivarman, Mihira Bhoja, Bhima I]
      solution: Lalitaditya Muktapida of the Karkota dynasty built it in the eighth century. Its ruins stand near Anantnag in Kashmir.
    hi:
      stem: मार्तंड सूर्य मंदिर किसने बनवाया?
      options: [ललितादित्य, अवंतिवर्मन, मिहिर भोज, भीम प्रथम]
      solution: कार्कोट वंश के ललितादित्य मुक्तापीड ने इसे आठवीं सदी में बनवाया। इसके अवशेष कश्मीर में अनंतनाग के पास हैं।
  - id: culture-088
    topicId: dance-and-music
    level: hard
    reserved: true
    en:
      stem: Seraikella, Purulia and Mayurbhanj are the three styles of which dance?
      options: [Chhau, Jhumair, Gotipua, Dalkhai]
      solution: Chhau grew out of martial practice in Jharkhand, West Bengal and Odisha. Only the Mayurbhanj style is danced without masks.
    hi:
      stem: सरायकेला, पुरुलिया और मयूरभंज किस नृत्य की तीन शैलियाँ हैं?
      options: [छऊ, झूमर, गोटीपुआ, डालखाई]
      solution: छऊ झारखंड, पश्चिम बंगाल और ओडिशा में युद्ध कला से विकसित हुआ। केवल मयूरभंज शैली में मुखौटे नहीं पहने जाते।
