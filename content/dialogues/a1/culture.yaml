- id: d-7000
  level: A1
  topic: Culture
  title: After a sneeze
  voices: { Emma: female, Jinho: male }
  sentences:
    - id: s-7000-00
      speaker: Emma
      english: When people sneeze, we say "Bless you."
      korean: 우린 누가 재채기하면 '블레스 유'라고 해.
      notes:
        - phrase: Bless you
          meaning: 재채기한 사람에게 하는 말
          explanation: 미국에서는 모르는 사람에게도 해요. 들으면 Thank you라고 답해요.
    - id: s-7000-01
      speaker: Jinho
      english: In Korea, we don't say anything.
      korean: 한국에선 아무 말도 안 해.

- id: d-7001
  level: A1
  topic: Culture
  title: Soup for a birthday
  voices: { Nari: female, Josh: male }
  sentences:
    - id: s-7001-00
      speaker: Nari
      english: Happy birthday! This is for you.
      korean: 생일 축하해! 이거 너 주려고 만들었어.
    - id: s-7001-01
      speaker: Josh
      english: Soup? For breakfast?
      korean: 국? 아침으로?
      notes:
        - phrase: For breakfast
          meaning: 아침 식사로
          explanation: 끼니 이름 앞에는 a나 the 없이 for만 붙여요.
    - id: s-7001-02
      speaker: Nari
      english: It's seaweed soup.
      korean: 미역국이야.
      notes:
        - phrase: seaweed
          meaning: 미역, 해조류
          explanation: 영어에서는 미역, 김, 다시마를 흔히 이 한 단어로 불러요.
    - id: s-7001-03
      speaker: Nari
      english: Koreans eat it on their birthdays.
      korean: 한국 사람들은 생일에 이걸 먹어.
    - id: s-7001-04
      speaker: Josh
      english: Why this soup?
      korean: 왜 하필 이 국이야?
    - id: s-7001-05
      speaker: Nari
      english: Mothers eat it after they have a baby.
      korean: 엄마들이 아기를 낳고 먹는 국이거든.
      notes:
        - phrase: have a baby
          meaning: 아기를 낳다
          explanation: 일상에서는 give birth보다 이 말을 더 자주 써요.
    - id: s-7001-06
      speaker: Josh
      english: So today I think about my mom?
      korean: 그럼 오늘은 엄마 생각을 하는 거네?
    - id: s-7001-07
      speaker: Nari
      english: Yes. Eat first, then call her.
      korean: 응. 먼저 먹고 전화드려.
    - id: s-7001-08
      speaker: Josh
      english: Okay. I like this idea.
      korean: 알았어. 이거 좋은 생각이다.

- id: d-7002
  level: A1
  topic: Culture
  title: Metal chopsticks
  voices: { Paul: male, Sumi: female }
  sentences:
    - id: s-7002-00
      speaker: Paul
      english: These chopsticks are heavy.
      korean: 이 젓가락 무겁네요.
      notes:
        - phrase: chopsticks
          meaning: 젓가락
          explanation: 두 짝이 한 벌이라 보통 복수형으로 써요.
    - id: s-7002-01
      speaker: Sumi
      english: In Korea, they're made of metal.
      korean: 한국에서는 쇠로 만들어요.
      notes:
        - phrase: made of
          meaning: ~으로 만든
          explanation: 재료가 눈에 그대로 보일 때 of를 써요.
    - id: s-7002-02
      speaker: Paul
      english: I can't pick up my rice.
      korean: 밥을 못 집겠어요.
    - id: s-7002-03
      speaker: Sumi
      english: We use a spoon for rice.
      korean: 밥은 숟가락으로 먹어요.
    - id: s-7002-04
      speaker: Paul
      english: Can I hold the bowl?
      korean: 그릇은 들어도 돼요?
    - id: s-7002-05
      speaker: Sumi
      english: We usually leave it on the table.
      korean: 보통은 상에 놓고 먹어요.
    - id: s-7002-06
      speaker: Paul
      english: But in Japan, people hold it.
      korean: 일본에서는 들고 먹던데요.
    - id: s-7002-07
      speaker: Sumi
      english: Right, every country is different.
      korean: 맞아요, 나라마다 달라요.
    - id: s-7002-08
      speaker: Paul
      english: Like this? Oh, that's easy.
      korean: 이렇게요? 아, 쉽네요.
      notes:
        - phrase: Like this?
          meaning: 이렇게요?
          explanation: 배운 동작을 해 보이면서 맞는지 물을 때 써요.

- id: d-7003
  level: A1
  topic: Culture
  title: Trick or treat
  voices: { Max: male, Mrs. Han: female }
  sentences:
    - id: s-7003-00
      speaker: Max
      english: Trick or treat!
      korean: 사탕 안 주면 장난칠 거예요!
      notes:
        - phrase: Trick or treat
          meaning: 사탕 안 주면 장난칠 거예요
          explanation: 핼러윈에 아이들이 문 앞에서 외쳐요. '트리커트릿'처럼 붙여 말해요.
    - id: s-7003-01
      speaker: Mrs. Han
      english: Oh my! Who are you?
      korean: 어머나! 누구니?
    - id: s-7003-02
      speaker: Max
      english: I'm a ghost. It's Halloween!
      korean: 유령이에요. 핼러윈이잖아요!
    - id: s-7003-03
      speaker: Mrs. Han
      english: I'm new here. What do I do?
      korean: 내가 여기 온 지 얼마 안 돼서. 뭘 하면 되니?
      notes:
        - phrase: new here
          meaning: 여기가 처음인
          explanation: 새로 이사 왔거나 입사했을 때 두루 써요.
    - id: s-7003-04
      speaker: Max
      english: You give me candy.
      korean: 저한테 사탕을 주시면 돼요.
      notes:
        - phrase: candy
          meaning: 사탕, 단것
          explanation: 미국에서는 초콜릿과 젤리도 모두 candy예요.
    - id: s-7003-05
      speaker: Mrs. Han
      english: I only have sweet potatoes.
      korean: 고구마밖에 없는데.
    - id: s-7003-06
      speaker: Max
      english: Then take some of my candy.
      korean: 그럼 제 사탕 좀 가져가세요.
    - id: s-7003-07
      speaker: Mrs. Han
      english: For me? Why?
      korean: 나한테? 왜?
    - id: s-7003-08
      speaker: Max
      english: Twenty more kids are coming.
      korean: 애들이 스무 명 더 오고 있거든요.

- id: d-7004
  level: A1
  topic: Culture
  title: A bow for the New Year
  voices: { Jiwon: female, Adam: male, Grandpa: male-2 }
  sentences:
    - id: s-7004-00
      speaker: Jiwon
      english: It's time to bow to Grandpa.
      korean: 이제 할아버지께 세배할 시간이야.
      notes:
        - phrase: bow
          meaning: 절하다
          explanation: "'바우'로 읽어요. '보우'로 읽으면 활이나 리본이에요."
    - id: s-7004-01
      speaker: Adam
      english: I don't know how.
      korean: 나 어떻게 하는지 몰라.
    - id: s-7004-02
      speaker: Jiwon
      english: Just watch me.
      korean: 나 하는 거 봐.
    - id: s-7004-03
      speaker: Jiwon
      english: First, put your hands together.
      korean: 먼저 두 손을 포개.
    - id: s-7004-04
      speaker: Adam
      english: Which hand goes on top?
      korean: 어느 손이 위로 가?
      notes:
        - phrase: on top
          meaning: 위에
          explanation: 무엇의 위인지 뻔하면 of 없이 끝내도 돼요.
    - id: s-7004-05
      speaker: Jiwon
      english: For men, the left hand.
      korean: 남자는 왼손.
    - id: s-7004-06
      speaker: Jiwon
      english: Now get down on your knees.
      korean: 이제 무릎을 꿇어.
      notes:
        - phrase: on your knees
          meaning: 무릎을 꿇고
          explanation: knee의 k는 소리 내지 않아요.
    - id: s-7004-07
      speaker: Adam
      english: Happy New Year, sir!
      korean: 새해 복 많이 받으세요, 할아버님!
    - id: s-7004-08
      speaker: Grandpa
      english: Very good! Be healthy and happy.
      korean: 아주 잘하는구나! 건강하고 행복해라.
    - id: s-7004-09
      speaker: Adam
      english: Do I do it again?
      korean: 한 번 더 해?
    - id: s-7004-10
      speaker: Jiwon
      english: No! Two bows are for dead people.
      korean: 안 돼! 두 번은 돌아가신 분께 하는 거야.
    - id: s-7004-11
      speaker: Grandpa
      english: And I feel fine today.
      korean: 난 오늘 아주 멀쩡하단다.
    - id: s-7004-12
      speaker: Grandpa
      english: Here, this is for you.
      korean: 자, 이거 받아라.
    - id: s-7004-13
      speaker: Adam
      english: Money? But I'm thirty years old.
      korean: 돈이요? 저 서른 살인데요.
    - id: s-7004-14
      speaker: Grandpa
      english: To me, you're still a child.
      korean: 나한테는 아직 애야.
      notes:
        - phrase: To me
          meaning: 내가 보기에는
          explanation: 문장 앞에 놓아 내 기준에서 하는 말임을 밝혀요.
    - id: s-7004-15
      speaker: Jiwon
      english: Take it with both hands.
      korean: 두 손으로 받아.
      notes:
        - phrase: both hands
          meaning: 두 손
          explanation: 둘 다라는 점을 강조할 때는 two보다 both를 써요.
    - id: s-7004-16
      speaker: Adam
      english: I really like this holiday.
      korean: 이 명절 정말 마음에 들어요.
    - id: s-7004-17
      speaker: Grandpa
      english: Good. Now let's have some soup.
      korean: 그래. 이제 떡국 먹자.

- id: d-7005
  level: A1
  topic: Culture
  title: Not in red, please
  voices: { Clara: female, Taemin: male }
  sentences:
    - id: s-7005-00
      speaker: Taemin
      english: Please don't write my name in red.
      korean: 제 이름은 빨간색으로 쓰지 말아 주세요.
      notes:
        - phrase: in red
          meaning: 빨간색으로
          explanation: 글씨 색은 in, 쓰는 도구는 with로 말해요.
    - id: s-7005-01
      speaker: Clara
      english: Oh, why not?
      korean: 어, 왜요?
      notes:
        - phrase: why not
          meaning: 왜 안 돼요
          explanation: 부정문을 듣고 이유를 물을 때는 not을 붙여요.
    - id: s-7005-02
      speaker: Taemin
      english: In Korea, it's bad luck.
      korean: 한국에서는 불길하다고 하거든요.
    - id: s-7005-03
      speaker: Clara
      english: Sorry! Is blue okay?
      korean: 미안해요! 파란색은 괜찮아요?

- id: d-7006
  level: A1
  topic: Culture
  title: Money for a tooth
  voices: { Lily: female, Mr. Yoo: male }
  sentences:
    - id: s-7006-00
      speaker: Lily
      english: Look, Mr. Yoo! My tooth is out!
      korean: 아저씨, 보세요! 저 이 빠졌어요!
    - id: s-7006-01
      speaker: Mr. Yoo
      english: Great! Let's throw it on the roof.
      korean: 잘됐다! 지붕 위로 던지자.
    - id: s-7006-02
      speaker: Lily
      english: No! It goes under my pillow.
      korean: 안 돼요! 베개 밑에 넣는 거예요.
      notes:
        - phrase: goes under
          meaning: ~ 밑에 두는 것이다
          explanation: 물건이 주어인 go는 그 물건의 제자리를 알려 줘요.
    - id: s-7006-03
      speaker: Mr. Yoo
      english: What happens then?
      korean: 그러면 어떻게 되는데?
    - id: s-7006-04
      speaker: Lily
      english: The tooth fairy comes at night.
      korean: 밤에 이빨 요정이 와요.
      notes:
        - phrase: tooth fairy
          meaning: 이빨 요정
          explanation: 미국 아이들은 이 요정이 빠진 젖니를 돈으로 바꿔 준다고 믿어요.
    - id: s-7006-05
      speaker: Lily
      english: She gives me a dollar.
      korean: 그리고 1달러를 줘요.
    - id: s-7006-06
      speaker: Mr. Yoo
      english: In Korea, a bird takes it.
      korean: 한국에서는 새가 물어 간단다.
    - id: s-7006-07
      speaker: Lily
      english: How much does the bird pay?
      korean: 새는 얼마 줘요?
    - id: s-7006-08
      speaker: Mr. Yoo
      english: Nothing. You just get a new tooth.
      korean: 안 줘. 새 이만 받는 거야.
    - id: s-7006-09
      speaker: Lily
      english: I like my way.
      korean: 전 제 방식이 좋아요.
      notes:
        - phrase: my way
          meaning: 내 방식
          explanation: way는 길뿐 아니라 일하는 방법도 뜻해요.

- id: d-7007
  level: A1
  topic: Culture
  title: Where is the fourth floor?
  voices: { Diego: male, Bora: female }
  sentences:
    - id: s-7007-00
      speaker: Diego
      english: This elevator has no number four.
      korean: 이 엘리베이터엔 4가 없네요.
    - id: s-7007-01
      speaker: Bora
      english: Press F. That's the fourth floor.
      korean: F를 누르세요. 그게 4층이에요.
      notes:
        - phrase: the fourth floor
          meaning: 4층
          explanation: 층은 four가 아니라 순서를 나타내는 fourth로 말해요.
    - id: s-7007-02
      speaker: Bora
      english: In Korean, four sounds like death.
      korean: 한국어로 4는 죽을 사 자랑 소리가 같거든요.
    - id: s-7007-03
      speaker: Diego
      english: My building back home has no thirteen!
      korean: 고향에서 제가 살던 건물엔 13층이 없어요!

- id: d-7008
  level: A1
  topic: Culture
  title: My name in Korean letters
  voices: { Teacher: male, Nina: female }
  sentences:
    - id: s-7008-00
      speaker: Nina
      english: Is Korean hard to read?
      korean: 한국어는 읽기 어려워요?
      notes:
        - phrase: hard to read
          meaning: 읽기 어려운
          explanation: hard to 뒤의 동사만 바꾸면 여러 가지로 쓸 수 있어요.
    - id: s-7008-01
      speaker: Teacher
      english: No, there are only twenty-four letters.
      korean: 아니요, 글자가 스물네 개뿐이에요.
      notes:
        - phrase: letters
          meaning: 글자
          explanation: 편지라는 뜻도 있지만 여기서는 자음과 모음 낱자예요.
    - id: s-7008-02
      speaker: Nina
      english: Can you write my name?
      korean: 제 이름 써 주실 수 있어요?
    - id: s-7008-03
      speaker: Teacher
      english: Sure. This letter is N.
      korean: 그럼요. 이 글자가 N이에요.
    - id: s-7008-04
      speaker: Nina
      english: It looks like an L.
      korean: L처럼 생겼네요.
      notes:
        - phrase: an L
          meaning: L 자 하나
          explanation: L은 '엘'이라는 모음 소리로 시작해서 an을 써요.
    - id: s-7008-05
      speaker: Teacher
      english: It's a picture of your tongue.
      korean: 혀 모양을 그린 거예요.
    - id: s-7008-06
      speaker: Nina
      english: Really? That's so smart.
      korean: 정말요? 진짜 기발하네요.
    - id: s-7008-07
      speaker: Teacher
      english: Now you try. Here's the brush.
      korean: 이제 직접 써 보세요. 붓 여기 있어요.
    - id: s-7008-08
      speaker: Nina
      english: Look, I can write in Korean!
      korean: 보세요, 저 한글 쓸 수 있어요!

- id: d-7009
  level: A1
  topic: Culture
  title: First time in a hanbok
  voices: { Grace: female, Hojin: male }
  sentences:
    - id: s-7009-00
      speaker: Grace
      english: What do you call this dress?
      korean: 이 옷은 뭐라고 불러?
      notes:
        - phrase: What do you call
          meaning: ~을 뭐라고 불러요
          explanation: 이름을 물을 때는 How가 아니라 What으로 시작해요.
    - id: s-7009-01
      speaker: Hojin
      english: It's a hanbok. It's my sister's.
      korean: 한복이야. 우리 누나 거야.
    - id: s-7009-02
      speaker: Grace
      english: Does she wear it every day?
      korean: 누나는 이걸 매일 입어?
    - id: s-7009-03
      speaker: Hojin
      english: No, only on special days.
      korean: 아니, 특별한 날에만.
    - id: s-7009-04
      speaker: Grace
      english: The skirt is so big!
      korean: 치마가 정말 풍성하다!
    - id: s-7009-05
      speaker: Hojin
      english: Pink looks good on you.
      korean: 분홍색 잘 어울린다.
      notes:
        - phrase: looks good on you
          meaning: 너한테 잘 어울린다
          explanation: 옷이나 색이 주어면 on, 사람이 주어면 You look good in pink예요.
    - id: s-7009-06
      speaker: Grace
      english: Where are the pockets?
      korean: 주머니는 어디 있어?
    - id: s-7009-07
      speaker: Hojin
      english: There aren't any. Use this little bag.
      spoken: There aren't any. Yooz this little bag.
      korean: 하나도 없어. 이 작은 가방을 써.
      notes:
        - phrase: There aren't any
          meaning: 하나도 없다
          explanation: any 뒤의 pockets는 앞에 나왔으니 생략해요.
    - id: s-7009-08
      speaker: Grace
      english: It's cute. Let's take a picture.
      korean: 귀엽다. 우리 사진 찍자.

- id: d-7010
  level: A1
  topic: Culture
  title: A paper horse full of candy
  voices: { Lucia: female, Siwoo: male, Mateo: male-2 }
  sentences:
    - id: s-7010-00
      speaker: Siwoo
      english: Why is that horse in the tree?
      korean: 저 말은 왜 나무에 매달려 있어?
    - id: s-7010-01
      speaker: Lucia
      english: It's a party game from Mexico.
      korean: 멕시코에서 하는 파티 놀이야.
    - id: s-7010-02
      speaker: Mateo
      english: It's full of candy.
      korean: 안에 사탕이 가득 들었어.
      notes:
        - phrase: full of
          meaning: ~으로 가득한
          explanation: 두 단어가 이어져 '풀러브'처럼 들려요.
    - id: s-7010-03
      speaker: Lucia
      english: You hit it with this stick.
      korean: 이 막대기로 치는 거야.
    - id: s-7010-04
      speaker: Siwoo
      english: But it's so pretty!
      korean: 이렇게 예쁜데!
    - id: s-7010-05
      speaker: Mateo
      english: It's okay. Close your eyes.
      korean: 괜찮아. 눈 감아.
    - id: s-7010-06
      speaker: Lucia
      english: A little to the left. Now!
      korean: 조금 왼쪽으로. 지금이야!
      notes:
        - phrase: to the left
          meaning: 왼쪽으로
          explanation: 움직이는 방향은 to, 있는 위치는 on the left예요.
    - id: s-7010-07
      speaker: Mateo
      english: Watch out! That's the cake!
      korean: 조심해! 그건 케이크야!
      notes:
        - phrase: Watch out
          meaning: 조심해
          explanation: 위험이 바로 눈앞에 닥쳤을 때 외쳐요.
    - id: s-7010-08
      speaker: Siwoo
      english: Sorry! Can I try again?
      korean: 미안! 다시 해 봐도 돼?

- id: d-7011
  level: A1
  topic: Culture
  title: What does a Korean dog say?
  voices: { Toby: male, Eunha: female }
  sentences:
    - id: s-7011-00
      speaker: Toby
      english: In English, dogs say woof.
      korean: 영어로는 개가 '우프' 하고 짖어.
      notes:
        - phrase: woof
          meaning: 멍멍
          explanation: 개 짖는 소리예요. 고양이 소리는 meow라고 해요.
    - id: s-7011-01
      speaker: Eunha
      english: Korean dogs say mung mung.
      korean: 한국 개는 '멍멍' 해.
    - id: s-7011-02
      speaker: Toby
      english: Can they understand each other?
      korean: 서로 말이 통할까?
      notes:
        - phrase: each other
          meaning: 서로
          explanation: 부사가 아니라 대명사라서 목적어 자리에 와요.
    - id: s-7011-03
      speaker: Eunha
      english: Look at our dogs. I think so.
      korean: 우리 강아지들 봐. 통하는 것 같은데.

- id: d-7012
  level: A1
  topic: Culture
  title: Everyone is wearing green
  voices: { Sean: male, Dahye: female }
  sentences:
    - id: s-7012-00
      speaker: Dahye
      english: Why is everyone wearing green?
      korean: 왜 다들 초록색 옷을 입고 있어?
      notes:
        - phrase: wearing green
          meaning: 초록색 옷을 입은
          explanation: wear 뒤에 색깔만 말해도 그 색 옷이라는 뜻이에요.
    - id: s-7012-01
      speaker: Sean
      english: It's Saint Patrick's Day.
      korean: 성 패트릭의 날이거든.
    - id: s-7012-02
      speaker: Sean
      english: It's a holiday from Ireland.
      korean: 아일랜드에서 온 기념일이야.
    - id: s-7012-03
      speaker: Dahye
      english: Are all these people Irish?
      korean: 이 사람들이 다 아일랜드 사람이야?
    - id: s-7012-04
      speaker: Sean
      english: No, but today everyone is.
      korean: 아니, 근데 오늘은 다들 그런 셈이야.
    - id: s-7012-05
      speaker: Dahye
      english: Wow, even the river is green!
      korean: 와, 강까지 초록색이야!
      notes:
        - phrase: even
          meaning: ~까지도
          explanation: 뜻밖이라고 강조하고 싶은 말 바로 앞에 놓아요.
    - id: s-7012-06
      speaker: Sean
      english: Do you have anything green?
      korean: 너 초록색인 거 뭐 있어?
      notes:
        - phrase: anything green
          meaning: 뭐든 초록색인 것
          explanation: -thing으로 끝나는 말은 형용사가 뒤에서 꾸며요.
    - id: s-7012-07
      speaker: Dahye
      english: Only my green tea.
      korean: 내 녹차밖에 없어.
    - id: s-7012-08
      speaker: Sean
      english: Here, wear my hat.
      korean: 자, 내 모자 써.

- id: d-7013
  level: A1
  topic: Culture
  title: A heart with two fingers
  voices: { Carol: female, Woojin: male }
  sentences:
    - id: s-7013-00
      speaker: Carol
      english: Are you asking for money?
      korean: 돈 달라는 거예요?
    - id: s-7013-01
      speaker: Woojin
      english: No, it's a little heart!
      korean: 아니요, 작은 하트예요!
    - id: s-7013-02
      speaker: Woojin
      english: It means I love you.
      korean: 사랑한다는 뜻이에요.
      notes:
        - phrase: It means
          meaning: ~라는 뜻이다
          explanation: 말이나 몸짓의 뜻을 풀어 줄 때 써요. 진행형으로는 잘 안 써요.
    - id: s-7013-03
      speaker: Carol
      english: Oh, how sweet!
      korean: 어머, 귀여워라!

- id: d-7014
  level: A1
  topic: Culture
  title: The baby picks her future
  voices: { Hyejin: female, Mike: male, Uncle: male-2 }
  sentences:
    - id: s-7014-00
      speaker: Mike
      english: What a big party!
      korean: 잔치가 정말 크네요!
      notes:
        - phrase: What a
          meaning: 정말 ~하네요
          explanation: 뒤에 형용사와 명사를 붙여 감탄해요. 끝을 올리지 않아요.
    - id: s-7014-01
      speaker: Hyejin
      english: The first birthday is very special here.
      korean: 여기선 첫돌이 아주 특별하거든요.
    - id: s-7014-02
      speaker: Mike
      english: What are those things on the table?
      korean: 상 위에 있는 건 다 뭐예요?
    - id: s-7014-03
      speaker: Hyejin
      english: The baby picks one.
      korean: 아기가 하나를 골라요.
    - id: s-7014-04
      speaker: Hyejin
      english: It tells us her future.
      korean: 그걸로 아기의 앞날을 점쳐요.
    - id: s-7014-05
      speaker: Mike
      english: What's the pencil for?
      korean: 연필은 무슨 뜻이에요?
    - id: s-7014-06
      speaker: Uncle
      english: That's for a good student.
      korean: 공부를 잘한다는 뜻이죠.
    - id: s-7014-07
      speaker: Mike
      english: And the long string?
      korean: 긴 실은요?
      notes:
        - phrase: string
          meaning: 실, 끈
          explanation: s와 t 사이에 '으'를 넣지 않고 한 음절로 말해요. 바느질실은 thread예요.
    - id: s-7014-08
      speaker: Uncle
      english: A long life.
      korean: 오래 산다는 거고요.
    - id: s-7014-09
      speaker: Mike
      english: Which one do you want?
      korean: 뭘 잡았으면 좋겠어요?
      notes:
        - phrase: Which one
          meaning: 어느 것
          explanation: 정해진 몇 개 중에서 고를 때는 what보다 which예요.
    - id: s-7014-10
      speaker: Hyejin
      english: Anything is fine with me.
      korean: 저는 뭐든 좋아요.
      notes:
        - phrase: fine with me
          meaning: 나는 괜찮다
          explanation: 어느 쪽이든 상관없다고 기분 좋게 말하는 표현이에요.
    - id: s-7014-11
      speaker: Uncle
      english: Then why is the money so close?
      korean: 그런데 돈은 왜 그렇게 가까이 놨니?
    - id: s-7014-12
      speaker: Hyejin
      english: Quiet, please. She's moving!
      korean: 조용히 하세요. 움직여요!
    - id: s-7014-13
      speaker: Uncle
      english: Come on, take the ball!
      korean: 자, 어서, 공 잡아라!
      notes:
        - phrase: Come on
          meaning: 자, 어서
          explanation: 응원할 때 '파이팅' 대신 쓸 수 있는 말이에요.
    - id: s-7014-14
      speaker: Mike
      english: Wait, she's coming to me.
      korean: 잠깐, 저한테 오는데요.
    - id: s-7014-15
      speaker: Mike
      english: She has my car keys!
      korean: 제 차 열쇠를 잡았어요!
    - id: s-7014-16
      speaker: Uncle
      english: Good, this family needs a driver.
      korean: 잘됐네요, 집안에 운전할 사람이 필요했는데.
    - id: s-7014-17
      speaker: Hyejin
      english: Let's try one more time.
      korean: 한 번만 더 해 봐요.
      notes:
        - phrase: one more time
          meaning: 한 번 더
          explanation: 숫자가 more 앞에 와요. 두 번 더는 two more times예요.

- id: d-7015
  level: A1
  topic: Culture
  title: A painting that is all blue
  voices: { Ray: male, Olga: female }
  sentences:
    - id: s-7015-00
      speaker: Ray
      english: This painting is just blue.
      korean: 이 그림은 그냥 파란색이잖아.
    - id: s-7015-01
      speaker: Olga
      english: Yes, it's very famous.
      korean: 응, 아주 유명한 거야.
    - id: s-7015-02
      speaker: Ray
      english: I don't get it.
      korean: 난 이해가 안 돼.
      notes:
        - phrase: get it
          meaning: 이해하다
          explanation: 농담이나 작품의 뜻을 모르겠을 때 don't와 함께 자주 써요.
    - id: s-7015-03
      speaker: Olga
      english: Stand here and look for a minute.
      korean: 여기 서서 잠깐 봐 봐.
    - id: s-7015-04
      speaker: Olga
      english: What do you see?
      korean: 뭐가 보여?
    - id: s-7015-05
      speaker: Ray
      english: Maybe the sea near my hometown.
      korean: 고향 앞바다 같기도 하고.
      notes:
        - phrase: hometown
          meaning: 고향
          explanation: 시골이든 대도시든 자란 곳이면 hometown이에요.
    - id: s-7015-06
      speaker: Olga
      english: How do you feel?
      korean: 기분이 어때?
    - id: s-7015-07
      speaker: Ray
      english: A little sad. I miss it.
      korean: 좀 슬퍼. 거기가 그립네.
      notes:
        - phrase: miss
          meaning: 그리워하다
          explanation: 사람뿐 아니라 장소나 음식이 그리울 때도 써요.
    - id: s-7015-08
      speaker: Olga
      english: See? Now you get it.
      korean: 거봐. 이제 이해했네.

- id: d-7016
  level: A1
  topic: Culture
  title: A rabbit in the moon
  voices: { Yeri: female, Hank: male }
  sentences:
    - id: s-7016-00
      speaker: Yeri
      english: Look, it's a full moon.
      korean: 봐, 보름달이야.
      notes:
        - phrase: full moon
          meaning: 보름달
          explanation: 꽉 찬 달이라는 말이에요. 반달은 half moon이에요.
    - id: s-7016-01
      speaker: Yeri
      english: Can you see the rabbit?
      korean: 토끼 보여?
    - id: s-7016-02
      speaker: Hank
      english: What rabbit? I see a man's face.
      korean: 무슨 토끼? 난 남자 얼굴이 보이는데.
    - id: s-7016-03
      speaker: Hank
      english: We call him the man in the moon.
      korean: 우린 '달 속의 남자'라고 불러.
    - id: s-7016-04
      speaker: Yeri
      english: No, those are two long ears.
      korean: 아니야, 저건 긴 귀 두 개야.
    - id: s-7016-05
      speaker: Hank
      english: What's your rabbit doing up there?
      korean: 그 토끼는 저 위에서 뭐 해?
      notes:
        - phrase: up there
          meaning: 저 위에서
          explanation: there 앞에 up이나 down을 붙여 높낮이를 나타내요.
    - id: s-7016-06
      speaker: Yeri
      english: He's making rice cakes.
      korean: 떡을 만들고 있지.
      notes:
        - phrase: rice cakes
          meaning: 떡
          explanation: 미국에서는 뻥튀기 같은 과자를 떠올리기도 해서 Korean을 붙이면 좋아요.
    - id: s-7016-07
      speaker: Hank
      english: Oh, now I can see him!
      korean: 아, 이제 보인다!

- id: d-7017
  level: A1
  topic: Culture
  title: There's paper in my cookie
  voices: { Wei: male, Abby: female }
  sentences:
    - id: s-7017-00
      speaker: Wei
      english: There's paper in my cookie!
      korean: 과자 안에 종이가 들었어!
    - id: s-7017-01
      speaker: Abby
      english: It's a fortune cookie. Aren't they Chinese?
      korean: 포춘 쿠키잖아. 중국 거 아니야?
      notes:
        - phrase: fortune
          meaning: 운세
          explanation: 큰돈이라는 뜻도 있어요. 점쟁이는 fortune teller예요.
    - id: s-7017-02
      speaker: Wei
      english: I'm from China, and this is new to me.
      korean: 나 중국 사람인데 처음 봐.

- id: d-7018
  level: A1
  topic: Culture
  title: A wish on a lantern
  voices: { Monk: male, Erin: female }
  sentences:
    - id: s-7018-00
      speaker: Erin
      english: There are so many lanterns!
      korean: 등이 정말 많네요!
    - id: s-7018-01
      speaker: Monk
      english: They're for Buddha's birthday.
      korean: 부처님 오신 날이라 단 거예요.
    - id: s-7018-02
      speaker: Erin
      english: What's on the little papers?
      korean: 작은 종이에는 뭐가 쓰여 있어요?
    - id: s-7018-03
      speaker: Monk
      english: People's names and wishes.
      korean: 사람들 이름과 소원이요.
    - id: s-7018-04
      speaker: Erin
      english: Can I make a wish, too?
      korean: 저도 소원을 빌어도 돼요?
      notes:
        - phrase: make a wish
          meaning: 소원을 빌다
          explanation: 생일 촛불을 끄기 전에도 이 말을 해요.
    - id: s-7018-05
      speaker: Erin
      english: I go to church. Is that okay?
      korean: 저는 교회에 다녀요. 그래도 괜찮아요?
      notes:
        - phrase: go to church
          meaning: 교회에 다니다
          explanation: 예배를 보러 간다는 뜻일 때는 the를 넣지 않아요.
    - id: s-7018-06
      speaker: Monk
      english: That's fine. Everyone is welcome.
      korean: 괜찮아요. 누구나 환영합니다.
      notes:
        - phrase: Everyone is
          meaning: 모두가 ~이다
          explanation: 뜻은 여럿이지만 everyone은 단수 동사와 써요.
    - id: s-7018-07
      speaker: Erin
      english: When do the lights come on?
      korean: 불은 언제 켜져요?
    - id: s-7018-08
      speaker: Monk
      english: At seven. Please stay and see.
      korean: 7시요. 계시다가 보고 가세요.

- id: d-7019
  level: A1
  topic: Culture
  title: The Fourth of July parade
  voices: { Doris: female, Kyung: male }
  sentences:
    - id: s-7019-00
      speaker: Kyung
      english: Why are there chairs on the street?
      korean: 길에 왜 의자가 나와 있어요?
    - id: s-7019-01
      speaker: Doris
      english: People are waiting for the parade.
      korean: 다들 퍼레이드를 기다리는 거예요.
      notes:
        - phrase: parade
          meaning: 퍼레이드
          explanation: 뒤쪽에 강세를 줘서 '퍼레이드'의 '레이'를 세게 말해요.
    - id: s-7019-02
      speaker: Doris
      english: It's the Fourth of July, America's birthday.
      korean: 7월 4일, 미국의 생일이잖아요.
      notes:
        - phrase: the Fourth of July
          meaning: 미국 독립 기념일
          explanation: 정식 이름은 Independence Day지만 흔히 날짜로 불러요.
    - id: s-7019-03
      speaker: Kyung
      english: What do you do all day?
      korean: 하루 종일 뭘 해요?
    - id: s-7019-04
      speaker: Doris
      english: We cook outside and eat too much.
      korean: 밖에서 고기 굽고 실컷 먹죠.
    - id: s-7019-05
      speaker: Kyung
      english: And at night?
      korean: 밤에는요?
    - id: s-7019-06
      speaker: Doris
      english: We watch fireworks by the lake.
      korean: 호숫가에서 불꽃놀이를 봐요.
      notes:
        - phrase: fireworks
          meaning: 불꽃놀이
          explanation: 불꽃이 여러 발 터지니까 보통 복수형으로 써요.
    - id: s-7019-07
      speaker: Kyung
      english: Can I join you?
      korean: 저도 같이 가도 돼요?
    - id: s-7019-08
      speaker: Doris
      english: Sure! Go and get a chair.
      korean: 그럼요! 가서 의자 가져와요.

- id: d-7020
  level: A1
  topic: Culture
  title: A drum that sounds like rain
  voices: { Drummer: female, Isaac: male }
  sentences:
    - id: s-7020-00
      speaker: Isaac
      english: Your drum has a funny shape.
      korean: 북 모양이 재미있네요.
    - id: s-7020-01
      speaker: Drummer
      english: It's a Korean drum with two sides.
      korean: 양쪽을 치는 한국 북, 장구예요.
    - id: s-7020-02
      speaker: Isaac
      english: What kind of music is it for?
      korean: 어떤 음악에 쓰는 거예요?
      notes:
        - phrase: What kind of
          meaning: 어떤 종류의
          explanation: 말할 때는 kind of가 '카인더'처럼 줄어요.
    - id: s-7020-03
      speaker: Drummer
      english: Old farm music. Listen.
      korean: 옛날 농악이요. 들어 보세요.
    - id: s-7020-04
      speaker: Isaac
      english: It sounds like rain!
      korean: 빗소리 같아요!
      notes:
        - phrase: sounds like
          meaning: ~처럼 들리다
          explanation: 소리는 sounds like, 모습은 looks like예요.
    - id: s-7020-05
      speaker: Drummer
      english: Yes! Now it's your turn.
      korean: 맞아요! 이제 해 보실 차례예요.
      notes:
        - phrase: your turn
          meaning: ~할 차례
          explanation: 놀이나 줄에서 순서가 됐다고 알려 줄 때 써요.
    - id: s-7020-06
      speaker: Isaac
      english: Does this sound like rain?
      korean: 이것도 빗소리 같아요?
    - id: s-7020-07
      speaker: Drummer
      english: It sounds like falling boxes.
      korean: 상자 떨어지는 소리 같아요.
    - id: s-7020-08
      speaker: Drummer
      english: Go slowly, and follow my hands.
      korean: 천천히 제 손을 따라 해 보세요.

- id: d-7021
  level: A1
  topic: Culture
  title: The festival of colors
  voices: { Anika: female, Jun: male }
  sentences:
    - id: s-7021-00
      speaker: Anika
      english: Come to our spring festival tomorrow.
      korean: 내일 우리 봄 축제에 와.
    - id: s-7021-01
      speaker: Anika
      english: It's a big day in India.
      korean: 인도에서는 아주 중요한 날이야.
      notes:
        - phrase: a big day
          meaning: 중요한 날
          explanation: 이때 big은 크기가 아니라 중요함을 나타내요.
    - id: s-7021-02
      speaker: Jun
      english: Great! Do I need nice clothes?
      korean: 좋아! 좋은 옷 입어야 해?
    - id: s-7021-03
      speaker: Anika
      english: No, wear an old white shirt.
      korean: 아니, 낡은 흰 셔츠 입고 와.
    - id: s-7021-04
      speaker: Jun
      english: Why an old one?
      korean: 왜 낡은 걸 입어?
    - id: s-7021-05
      speaker: Anika
      english: We throw colors at everyone.
      korean: 아무한테나 색 가루를 던지거든.
      notes:
        - phrase: at everyone
          meaning: 모두를 향해
          explanation: throw at은 맞히려고, throw to는 받으라고 던지는 거예요.
    - id: s-7021-06
      speaker: Jun
      english: Even at your father?
      korean: 너희 아버지한테도?
    - id: s-7021-07
      speaker: Anika
      english: Yes, and he's really fast.
      korean: 응, 근데 아빠 진짜 빨라.
    - id: s-7021-08
      speaker: Jun
      english: That sounds fun. I'm in!
      korean: 재밌겠다. 나도 갈래!
      notes:
        - phrase: I'm in
          meaning: 나도 낄게
          explanation: 제안에 함께하겠다는 말이에요. 빠질 때는 I'm out이에요.

- id: d-7022
  level: A1
  topic: Culture
  title: Red flowers in May
  voices: { Neil: male, Chaewon: female }
  sentences:
    - id: s-7022-00
      speaker: Neil
      english: Who are the red flowers for?
      korean: 그 빨간 꽃은 누구 줄 거예요?
    - id: s-7022-01
      speaker: Chaewon
      english: My mom and dad. It's Parents' Day.
      korean: 엄마 아빠요. 어버이날이거든요.
    - id: s-7022-02
      speaker: Neil
      english: We have Mother's Day and Father's Day.
      korean: 우리는 어머니날이랑 아버지날이 있어요.
      notes:
        - phrase: Mother's Day
          meaning: 어머니날
          explanation: 미국은 5월 둘째 일요일이에요. 아버지날은 6월에 따로 있어요.
    - id: s-7022-03
      speaker: Chaewon
      english: We thank them both on one day.
      korean: 우리는 하루에 두 분께 같이 감사드려요.

- id: d-7023
  level: A1
  topic: Culture
  title: A game with four sticks
  voices: { Grandma: female, Luke: male, Minjun: male-2 }
  sentences:
    - id: s-7023-00
      speaker: Minjun
      english: Luke, come and play with us.
      korean: 루크, 와서 우리랑 같이 하자.
    - id: s-7023-01
      speaker: Luke
      english: How do you play?
      korean: 어떻게 하는 건데?
      notes:
        - phrase: How do you play
          meaning: 어떻게 하는 거야
          explanation: 여기서 you는 상대가 아니라 일반적인 사람들이에요.
    - id: s-7023-02
      speaker: Minjun
      english: You throw these four sticks.
      korean: 이 윷가락 네 개를 던져.
    - id: s-7023-03
      speaker: Minjun
      english: Then you move your horse.
      korean: 그러고 네 말을 옮기는 거야.
    - id: s-7023-04
      speaker: Luke
      english: This is a button.
      korean: 이건 단추잖아.
    - id: s-7023-05
      speaker: Grandma
      english: Today it's a horse. You go first.
      korean: 오늘은 그게 말이란다. 먼저 하렴.
      notes:
        - phrase: go first
          meaning: 먼저 하다
          explanation: 게임에서 go는 자기 차례를 한다는 뜻이에요.
    - id: s-7023-06
      speaker: Luke
      english: Okay. Is that good?
      korean: 네. 이거 좋은 거예요?
    - id: s-7023-07
      speaker: Grandma
      english: That's a dog. Move two spaces.
      korean: 개로구나. 두 칸 가거라.
      notes:
        - phrase: two spaces
          meaning: 두 칸
          explanation: 보드게임의 칸은 space라고 해요.
    - id: s-7023-08
      speaker: Luke
      english: So my horse is a dog?
      korean: 그럼 제 말이 개인 거예요?
    - id: s-7023-09
      speaker: Minjun
      english: Don't think too much.
      korean: 너무 깊이 생각하지 마.
    - id: s-7023-10
      speaker: Grandma
      english: My turn. Oh, a dog for me, too!
      korean: 내 차례다. 아이고, 나도 개네!
    - id: s-7023-11
      speaker: Grandma
      english: Your horse goes back to the start.
      korean: 네 말은 처음으로 돌아간다.
    - id: s-7023-12
      speaker: Luke
      english: What? That's not fair!
      korean: 네? 그런 게 어디 있어요!
      notes:
        - phrase: not fair
          meaning: 불공평한
          explanation: 억울할 때 하는 '그런 게 어디 있어'에 딱 맞는 말이에요.
    - id: s-7023-13
      speaker: Minjun
      english: Grandma wins every New Year.
      korean: 설마다 할머니가 이기셔.
    - id: s-7023-14
      speaker: Luke
      english: What does the winner get?
      korean: 이기면 뭘 받는데?
    - id: s-7023-15
      speaker: Minjun
      english: Nothing, but the loser does the dishes.
      korean: 없어. 대신 진 사람이 설거지해.
      notes:
        - phrase: does the dishes
          meaning: 설거지하다
          explanation: 냄비와 컵까지 모두 the dishes에 들어가요.
    - id: s-7023-16
      speaker: Luke
      english: There are fifty dishes in there!
      korean: 저기 그릇이 쉰 개는 있잖아!
    - id: s-7023-17
      speaker: Grandma
      english: Yes, so throw well, dear.
      korean: 그러니 잘 던지렴, 얘야.

- id: d-7024
  level: A1
  topic: Culture
  title: Knock on wood
  voices: { Faye: female, Inho: male }
  sentences:
    - id: s-7024-00
      speaker: Faye
      english: I never get sick. Knock on wood!
      korean: 난 절대 안 아파. 부정 타지 않기를!
      notes:
        - phrase: Knock on wood
          meaning: 부정 타지 않기를
          explanation: 운 좋다는 말을 한 뒤에, 실제로 나무를 두드리며 말해요.
    - id: s-7024-01
      speaker: Inho
      english: Why are you hitting the table?
      korean: 탁자는 왜 두드려?
    - id: s-7024-02
      speaker: Faye
      english: It keeps bad luck away.
      korean: 그래야 부정을 안 타.
    - id: s-7024-03
      speaker: Inho
      english: Then let me do it, too.
      korean: 그럼 나도 할래.

- id: d-7025
  level: A1
  topic: Culture
  title: Sheep hats at the sauna
  voices: { Miso: female, Carl: male }
  sentences:
    - id: s-7025-00
      speaker: Carl
      english: Why are people sleeping on the floor?
      korean: 사람들이 왜 바닥에서 자고 있어?
      notes:
        - phrase: on the floor
          meaning: 바닥에서
          explanation: 실내 바닥은 floor, 바깥 땅바닥은 ground예요.
    - id: s-7025-01
      speaker: Miso
      english: It's warm. Koreans love warm floors.
      korean: 따뜻하거든. 한국 사람은 뜨끈한 바닥을 좋아해.
    - id: s-7025-02
      speaker: Carl
      english: And what's on your head?
      korean: 머리에 그건 뭐야?
    - id: s-7025-03
      speaker: Miso
      english: It's my towel. I'm a sheep!
      korean: 수건이야. 양머리!
      notes:
        - phrase: sheep
          meaning: 양
          explanation: 모음을 길고 팽팽하게 내요. 짧고 느슨하면 ship으로 들려요.
    - id: s-7025-04
      speaker: Carl
      english: Can you make one for me?
      korean: 나도 하나 만들어 줄래?
    - id: s-7025-05
      speaker: Miso
      english: Sure. Now have a baked egg.
      korean: 그래. 이제 구운 달걀 하나 먹어.
    - id: s-7025-06
      speaker: Carl
      english: How do I open it?
      korean: 어떻게 까?
    - id: s-7025-07
      speaker: Miso
      english: On a friend's head. Don't move.
      korean: 친구 머리에 대고. 가만있어.
    - id: s-7025-08
      speaker: Carl
      english: No way! Use the floor!
      korean: 싫어! 바닥에 해!
      notes:
        - phrase: No way
          meaning: 절대 안 돼
          explanation: 친한 사이에서 세게 거절할 때 써요. 놀랐을 때도 써요.

- id: d-7026
  level: A1
  topic: Culture
  title: An American summer custom
  voices: { Yunseo: female, Bill: male }
  sentences:
    - id: s-7026-00
      speaker: Yunseo
      english: Why are those kids selling drinks?
      korean: 저 애들은 왜 음료수를 팔아요?
    - id: s-7026-01
      speaker: Yunseo
      english: Does their family need money?
      korean: 집에 돈이 필요한가요?
    - id: s-7026-02
      speaker: Bill
      english: No, it's a lemonade stand.
      korean: 아니요, 레모네이드 가판대예요.
      notes:
        - phrase: stand
          meaning: 가판대
          explanation: 명사로 쓰면 길가의 작은 판매대예요. hot dog stand도 있어요.
    - id: s-7026-03
      speaker: Bill
      english: American kids do it for fun.
      korean: 미국 애들은 재미로 해요.
      notes:
        - phrase: for fun
          meaning: 재미로
          explanation: 돈이나 의무 때문이 아니라는 뜻이에요.
    - id: s-7026-04
      speaker: Yunseo
      english: Do people really stop?
      korean: 사람들이 진짜 사 가요?
    - id: s-7026-05
      speaker: Bill
      english: Yes, good neighbors always buy a cup.
      korean: 네, 좋은 이웃은 꼭 한 잔 사 주죠.
    - id: s-7026-06
      speaker: Yunseo
      english: Is it good?
      korean: 맛있어요?
      notes:
        - phrase: good
          meaning: 맛있는
          explanation: 맛을 물을 때는 delicious보다 good이 자연스러워요.
    - id: s-7026-07
      speaker: Bill
      english: No, it's warm and too sweet.
      korean: 아니요, 미지근하고 너무 달아요.
    - id: s-7026-08
      speaker: Yunseo
      english: Okay, let's get two.
      korean: 그렇군요, 두 잔 사요.

- id: d-7027
  level: A1
  topic: Culture
  title: Hot soup on a hot day
  voices: { Gina: female, Sangho: male }
  sentences:
    - id: s-7027-00
      speaker: Gina
      english: Hot chicken soup? In July?
      korean: 뜨거운 삼계탕을요? 7월에요?
    - id: s-7027-01
      speaker: Sangho
      english: Yes, we fight heat with heat.
      korean: 네, 이열치열이죠.
    - id: s-7027-02
      speaker: Gina
      english: Does it work?
      korean: 효과가 있어요?
      notes:
        - phrase: Does it work
          meaning: 효과가 있어요?
          explanation: 방법이나 약이 듣는지 물을 때도 work를 써요.
    - id: s-7027-03
      speaker: Sangho
      english: Finish it. Then the street feels cool.
      korean: 다 드셔 보세요. 그럼 바깥이 시원하게 느껴져요.

- id: d-7028
  level: A1
  topic: Culture
  title: Everyone dances in this family
  voices: { Marisol: female, Doyun: male }
  sentences:
    - id: s-7028-00
      speaker: Marisol
      english: Why are you sitting down?
      korean: 왜 앉아 있어?
    - id: s-7028-01
      speaker: Doyun
      english: I'm not good at dancing.
      korean: 나 춤 잘 못 춰.
      notes:
        - phrase: good at
          meaning: ~을 잘하는
          explanation: at 뒤에는 명사나 -ing가 와요.
    - id: s-7028-02
      speaker: Marisol
      english: In a Cuban family, everyone dances.
      korean: 쿠바 집안에서는 다 춤을 춰.
    - id: s-7028-03
      speaker: Doyun
      english: Is that your grandfather over there?
      korean: 저기 저분 너희 할아버지셔?
      notes:
        - phrase: over there
          meaning: 저쪽에
          explanation: 조금 떨어져 있지만 눈에 보이는 곳을 가리켜요.
    - id: s-7028-04
      speaker: Marisol
      english: Yes, and he's ninety.
      korean: 응, 아흔이셔.
    - id: s-7028-05
      speaker: Doyun
      english: Okay, show me the steps.
      korean: 알았어, 스텝 가르쳐 줘.
    - id: s-7028-06
      speaker: Marisol
      english: One, two, three, and stop.
      korean: 하나, 둘, 셋, 그리고 멈춰.
    - id: s-7028-07
      speaker: Doyun
      english: Sorry, is that your foot?
      korean: 미안, 이거 네 발이야?
    - id: s-7028-08
      speaker: Marisol
      english: Yes, but keep going!
      korean: 응, 그래도 계속해!
      notes:
        - phrase: keep going
          meaning: 계속하다
          explanation: 멈추지 말라고 격려할 때 써요. 걷는 일이 아니어도 돼요.

- id: d-7029
  level: A1
  topic: Culture
  title: Twelve grapes at midnight
  voices: { Pablo: male, Hari: female }
  sentences:
    - id: s-7029-00
      speaker: Pablo
      english: Here are your twelve grapes.
      korean: 여기 네 포도 열두 알.
    - id: s-7029-01
      speaker: Pablo
      english: In Spain, we eat them on New Year's Eve.
      korean: 스페인에서는 새해 전날 밤에 이걸 먹어.
      notes:
        - phrase: New Year's Eve
          meaning: 12월 31일
          explanation: Eve는 크리스마스뿐 아니라 다른 명절의 전날에도 붙여요.
    - id: s-7029-02
      speaker: Hari
      english: Why twelve?
      korean: 왜 열두 알이야?
    - id: s-7029-03
      speaker: Pablo
      english: One for each month. Eat fast!
      korean: 한 달에 한 알씩이야. 빨리 먹어!

- id: d-7030
  level: A1
  topic: Culture
  title: Cookies for Santa
  voices: { Molly: female, Jaeho: male, Dad: male-2 }
  sentences:
    - id: s-7030-00
      speaker: Jaeho
      english: These cookies look good.
      korean: 이 쿠키 맛있겠다.
      notes:
        - phrase: look good
          meaning: 맛있어 보이다
          explanation: 먹기 전의 '맛있겠다'는 look으로 말해요.
    - id: s-7030-01
      speaker: Molly
      english: Don't touch them! They're for Santa.
      korean: 만지지 마세요! 산타 할아버지 거예요.
    - id: s-7030-02
      speaker: Jaeho
      english: Oh, do you feed him here?
      korean: 아, 여기선 산타한테 간식을 드려?
    - id: s-7030-03
      speaker: Molly
      english: Yes, he works all night.
      korean: 네, 밤새 일하시잖아요.
      notes:
        - phrase: all night
          meaning: 밤새
          explanation: 앞에 for나 the 없이 그대로 써요.
    - id: s-7030-04
      speaker: Dad
      english: We leave milk and cookies every year.
      korean: 해마다 우유랑 쿠키를 놓아둬요.
    - id: s-7030-05
      speaker: Jaeho
      english: And who gets the carrot?
      korean: 당근은 누가 먹는데?
    - id: s-7030-06
      speaker: Molly
      english: His reindeer, of course.
      korean: 당연히 순록이죠.
      notes:
        - phrase: reindeer
          meaning: 순록
          explanation: 여러 마리여도 보통 s를 붙이지 않아요.
    - id: s-7030-07
      speaker: Dad
      english: Molly, Santa likes the chocolate ones.
      korean: 몰리, 산타 할아버지는 초콜릿 쿠키를 좋아하셔.
    - id: s-7030-08
      speaker: Molly
      english: Just like you, Dad!
      korean: 아빠랑 똑같네요!

- id: d-7031
  level: A1
  topic: Culture
  title: Rock, paper, scissors
  voices: { Kai: male, Seri: female }
  sentences:
    - id: s-7031-00
      speaker: Seri
      english: Do you play this hand game in America?
      korean: 미국에서도 이 손으로 하는 놀이 해?
    - id: s-7031-01
      speaker: Kai
      english: Sure! We say rock, paper, scissors.
      korean: 그럼! 우린 '바위, 보, 가위'라고 해.
      notes:
        - phrase: rock, paper, scissors
          meaning: 가위바위보
          explanation: 영어에서는 바위가 먼저이고, 보는 보자기가 아니라 종이예요.
    - id: s-7031-02
      speaker: Seri
      english: Funny, we say scissors first.
      korean: 신기하다, 우린 가위부터 말하는데.

- id: d-7032
  level: A1
  topic: Culture
  title: One big bite
  voices: { Tessa: female, Hyunwoo: male }
  sentences:
    - id: s-7032-00
      speaker: Tessa
      english: Are these big leaves a salad?
      korean: 이 큰 잎들은 샐러드예요?
    - id: s-7032-01
      speaker: Hyunwoo
      english: No, they're for the meat.
      korean: 아니요, 고기랑 먹는 거예요.
    - id: s-7032-02
      speaker: Hyunwoo
      english: Put one leaf in your hand.
      korean: 잎을 한 장 손에 올리세요.
      notes:
        - phrase: leaf
          meaning: 잎
          explanation: 여러 장이면 f가 v로 바뀌어 leaves가 돼요.
    - id: s-7032-03
      speaker: Tessa
      english: Okay. What's next?
      korean: 네. 그다음은요?
    - id: s-7032-04
      speaker: Hyunwoo
      english: Add some meat, and close it.
      spoken: Add some meat, and cloze it.
      korean: 고기를 올리고 오므려요.
    - id: s-7032-05
      speaker: Hyunwoo
      english: Now eat it in one bite.
      korean: 이제 한입에 드세요.
      notes:
        - phrase: in one bite
          meaning: 한입에
          explanation: bite는 '물다'이면서 한 번 베어 문 양이기도 해요.
    - id: s-7032-06
      speaker: Tessa
      english: But it's as big as a baseball!
      korean: 야구공만 한데요!
      notes:
        - phrase: as big as
          meaning: ~만큼 큰
          explanation: 두 as 사이에는 bigger가 아니라 원래 형태를 넣어요.
    - id: s-7032-07
      speaker: Hyunwoo
      english: Then make a small one first.
      korean: 그럼 먼저 작게 하나 싸 보세요.
